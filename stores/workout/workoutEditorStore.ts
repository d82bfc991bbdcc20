import { createStore, type StoreApi } from 'zustand';
import { createRunner } from '../../domain/run/Runner';
import { isSameJson } from '../../domain/sync/isSameJson';
import type { ImportedWorkout } from '../../domain/workout/files/importWorkouts';
import {
  convertBlocksToRows,
  convertRowsToBlocks,
  type WorkoutRow,
} from '../../domain/workout/workoutRows';
import type { ReadableFile } from '../../model/readableFile';
import type { WorkoutPlan, WorkoutSport } from '../../model/workout';
import type { FilePicker } from '../../services/FilePicker';
import type { BuildStore } from '../buildStore';
import type { SyncedStores } from '../sync/SyncedStores';
import { waitForModule } from '../waitForModule';
import { saveWorkout } from './saveWorkout';

interface WorkoutDraft extends Pick<WorkoutPlan, 'name' | 'sport'> {
  /** The id of the saved workout or the template that was opened. Null for a new or imported workout. */
  sourceId: string | null;
  rows: WorkoutRow[];
  /** What an import had to assume. */
  notices: string[];
}

type WorkoutImportStep =
  | { name: 'idle' }
  | { name: 'reading' }
  | { name: 'chooseWorkout'; workouts: ImportedWorkout[] }
  | { name: 'failed'; error: unknown };

interface WorkoutEditorState {
  draft: WorkoutDraft;
  /** The draft before each edit, oldest first. */
  history: WorkoutDraft[];
  importStep: WorkoutImportStep;
  /** Replaces the draft and its history, and cancels any import. */
  openWorkout(plan: WorkoutPlan & { id?: string }): void;
  openEmptyWorkout(sport: WorkoutSport): void;
  editDraft(changes: Partial<WorkoutDraft>): void;
  undoEdit(): void;
  /** Reads `file`, or without one opens the file picker. The draft changes only on success. */
  importFile(file?: ReadableFile): Promise<void>;
  applyImport(workout: ImportedWorkout): void;
  /** Cancels the import, or dismisses its outcome. */
  resetImport(): void;
  /** Saves an edited draft, and selects it on the Build screen. Returns false when the storage is full. */
  saveDraft(): boolean;
}

export type WorkoutEditorStore = StoreApi<WorkoutEditorState>;

type EditorStores = Pick<
  SyncedStores,
  'profile' | 'runSettings' | 'workouts'
> & { build: BuildStore };

const IDLE_STEP: WorkoutImportStep = { name: 'idle' };

export function createWorkoutEditorStore(
  filePicker: FilePicker,
  { build, profile, runSettings, workouts }: EditorStores,
): WorkoutEditorStore {
  async function readFile(file: ReadableFile): Promise<WorkoutImportStep> {
    // The parsers are large, so they load on first use.
    const { importWorkouts } = await waitForModule(
      import('../../domain/workout/files/importWorkouts'),
    );
    const runner = createRunner(
      runSettings.getState().value,
      profile.getState().value.heightCm,
    );
    return {
      name: 'chooseWorkout',
      workouts: await importWorkouts(file, runner),
    };
  }

  async function readPickedFile(): Promise<WorkoutImportStep> {
    const [file] = await filePicker.pickFiles({ kind: 'activity' });
    return file ? readFile(file).finally(file.dispose) : IDLE_STEP;
  }

  return createStore<WorkoutEditorState>((set, get) => ({
    draft: createDraft(createEmptyPlan('run')),
    history: [],
    importStep: IDLE_STEP,

    openWorkout(plan) {
      set({ draft: createDraft(plan), history: [], importStep: IDLE_STEP });
    },

    openEmptyWorkout(sport) {
      get().openWorkout(createEmptyPlan(sport));
    },

    editDraft(changes) {
      const { draft, history } = get();
      const editedDraft = { ...draft, ...changes };
      if (!isSameJson(editedDraft, draft)) {
        set({ draft: editedDraft, history: [...history, draft] });
      }
    },

    undoEdit() {
      const { draft, history } = get();
      set({ draft: history.at(-1) ?? draft, history: history.slice(0, -1) });
    },

    async importFile(file) {
      const readingStep: WorkoutImportStep = { name: 'reading' };
      set({ importStep: readingStep });
      const pendingStep = file ? readFile(file) : readPickedFile();
      const step = await pendingStep.catch((error): WorkoutImportStep => ({
        name: 'failed',
        error,
      }));
      const isCancelled = get().importStep !== readingStep;
      if (isCancelled) {
        return;
      }
      if (step.name === 'chooseWorkout' && step.workouts.length === 1) {
        get().applyImport(step.workouts[0]);
      } else {
        set({ importStep: step });
      }
    },

    applyImport({ plan, notices }) {
      set({ importStep: IDLE_STEP });
      get().editDraft({ ...createDraft(plan), notices });
    },

    resetImport() {
      set({ importStep: IDLE_STEP });
    },

    saveDraft() {
      const { draft, history } = get();
      const { sourceId, name, sport, rows } = draft;
      const workoutId =
        history.length === 0
          ? sourceId
          : saveWorkout(
              workouts,
              { name, sport, blocks: convertRowsToBlocks(rows) },
              sourceId,
            );
      if (workoutId !== null) {
        build.getState().selectWorkout(sport, workoutId);
      }
      return workoutId !== null;
    },
  }));
}

function createEmptyPlan(sport: WorkoutSport): WorkoutPlan {
  return { name: `My ${sport}`, sport, blocks: [] };
}

function createDraft({
  id,
  name,
  sport,
  blocks,
}: WorkoutPlan & { id?: string }): WorkoutDraft {
  return {
    sourceId: id ?? null,
    name,
    sport,
    rows: convertBlocksToRows(blocks),
    notices: [],
  };
}
