import { MemoryStore } from '../../test/fakes/MemoryStore';
import { createGolfStore } from './golfStore';

describe('createGolfStore', () => {
  it('restores the selection after a restart', () => {
    const keyValueStore = new MemoryStore();

    createGolfStore(keyValueStore)
      .getState()
      .selectMeasure({ id: 'putt-1', kind: 'putt' });

    expect(createGolfStore(keyValueStore).getState().settings).toMatchObject({
      kind: 'putt',
      measureIds: { putt: 'putt-1' },
    });
  });

  it.each([
    ['selects a restored measure that was selected', 'full-1', 'restored'],
    ['does not select another restored measure', 'full-2', 'full-1'],
  ])('%s', (_description, deletedId, expectedId) => {
    const store = createGolfStore(new MemoryStore());
    store.getState().selectMeasure({ id: 'full-1', kind: 'full' });

    store
      .getState()
      .replaceMeasureId({ id: deletedId, kind: 'full' }, 'restored');

    expect(store.getState().settings.measureIds.full).toBe(expectedId);
  });

  it('replaces only the measure of the current kind with a preset', () => {
    const store = createGolfStore(new MemoryStore());
    store.getState().selectMeasure({ id: 'putt-1', kind: 'putt' });
    store.getState().selectMeasure({ id: 'full-1', kind: 'full' });

    store.getState().selectPreset('quick');

    expect(store.getState().settings.measureIds).toEqual({
      full: null,
      putt: 'putt-1',
    });
  });
});
