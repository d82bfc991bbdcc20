import { createMemoryFile } from '../../model/readableFile';
import {
  createWorkoutPlan,
  createRunSection,
} from '../../test/factories/workout';
import { ZWO_TEXT } from '../../test/factories/workoutFiles';
import { MemoryStore } from '../../test/fakes/MemoryStore';
import { createDevicePair } from '../../test/sync/createDevice';
import { createBuildStore } from '../buildStore';
import { createWorkoutEditorStore } from './workoutEditorStore';

let phone;
let tablet;
let build;
let editor;

beforeEach(async () => {
  ({ phone, tablet } = await createDevicePair());
  build = createBuildStore(new MemoryStore());
  editor = createWorkoutEditorStore(
    { pickFiles: async () => [] },
    { ...phone, build },
  );
  editor.getState().openWorkout({ ...createWorkoutPlan(), id: 'tempo' });
});

function createFile(text) {
  return {
    ...createMemoryFile('plan.zwo', Buffer.from(text)),
    dispose: async () => {},
  };
}

function saveEdit(changes) {
  editor.getState().editDraft(changes);
  editor.getState().saveDraft();
}

function listNames(device = phone) {
  return device.workouts
    .getState()
    .items.map(({ name }) => name)
    .sort();
}

function openSavedWorkout() {
  editor.getState().openWorkout(phone.workouts.getState().items[0]);
}

describe('saving', () => {
  it('sends the workout to another device', async () => {
    saveEdit({ name: 'Hills' });

    await phone.syncNow();
    await tablet.syncNow();

    expect(tablet.workouts.getState().items).toMatchObject([
      createWorkoutPlan({ name: 'Hills' }),
    ]);
  });

  it('selects the workout', () => {
    saveEdit({ name: 'Hills' });

    expect(build.getState().settings.runWorkoutId).toBe(
      phone.workouts.getState().items[0].id,
    );
  });

  it('does not store an unchanged template', () => {
    editor.getState().saveDraft();

    expect(listNames()).toEqual([]);
  });

  it('replaces the saved workout that was opened', () => {
    saveEdit({ name: 'Hills' });
    openSavedWorkout();

    saveEdit({ name: 'Long hills' });

    expect(listNames()).toEqual(['Long hills']);
  });

  it('keeps an edit of a workout that was deleted meanwhile', () => {
    saveEdit({ name: 'Hills' });
    openSavedWorkout();
    const { items, deleteItem } = phone.workouts.getState();
    deleteItem(items[0].id);

    saveEdit({ name: 'Long hills' });

    expect(listNames()).toEqual(['Long hills']);
  });

  it('numbers a second workout of the same name', () => {
    saveEdit({ name: 'Hills' });
    editor.getState().openWorkout(
      createWorkoutPlan({
        blocks: [{ repeatCount: 3, sections: [createRunSection()] }],
      }),
    );

    saveEdit({ name: 'Hills' });

    expect(listNames()).toEqual(['Hills', 'Hills 2']);
  });
});

describe('an import', () => {
  async function importAndSave() {
    await editor.getState().importFile(createFile(ZWO_TEXT));
    editor.getState().saveDraft();
  }

  it('can be undone', async () => {
    const { draft } = editor.getState();
    await editor.getState().importFile(createFile(ZWO_TEXT));

    editor.getState().undoEdit();

    expect(editor.getState().draft).toBe(draft);
  });

  it('changes nothing when it fails', async () => {
    const { draft } = editor.getState();

    await editor.getState().importFile(createFile(ZWO_TEXT.slice(0, -20)));

    expect(editor.getState()).toMatchObject({
      draft,
      history: [],
      importStep: { name: 'failed' },
    });
  });

  it('does not overwrite the saved workout that was open', async () => {
    saveEdit({ name: 'Hills' });
    openSavedWorkout();

    await importAndSave();

    expect(listNames()).toEqual(['Hills', 'Sprints']);
  });

  it('is stored once when it is repeated', async () => {
    await importAndSave();
    await importAndSave();

    expect(listNames()).toEqual(['Sprints']);
  });

  it('is ignored once another workout is open', async () => {
    const pendingImport = editor.getState().importFile(createFile(ZWO_TEXT));
    editor.getState().openEmptyWorkout('run');

    await pendingImport;

    expect(editor.getState().draft.rows).toEqual([]);
  });
});
