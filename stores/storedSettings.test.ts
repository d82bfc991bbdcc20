/** These values are in the format of storage version 1. Every later release must open them as they are. */
import { MemoryStore } from '../test/fakes/MemoryStore';
import { createAppearanceStore } from './appearanceStore';
import { createBuildStore } from './buildStore';
import { createGolfStore } from './golf/golfStore';
import { createListenSettingsStore } from './player/listenSettingsStore';

function createStorage(key, value) {
  const keyValueStore = new MemoryStore();
  keyValueStore.setString(key, JSON.stringify({ version: 1, value }));
  return keyValueStore;
}

it('opens the appearance', () => {
  const store = createAppearanceStore(createStorage('appearance', 'light'));

  expect(store.getState().appearance).toBe('light');
});

it('opens the Build settings', () => {
  const settings = {
    mode: 'run',
    targetBpm: 150,
    isShaped: true,
    shape: { curve: 'fade', startBpm: 150, endBpm: 100 },
    durationS: 2700,
    runKind: 'intervals',
    rideId: null,
    tuning: {
      genres: ['rock'],
      artists: [{ id: 'artist', name: 'Artist', weight: 0.7 }],
      toleranceBpm: 3,
    },
  };

  const store = createBuildStore(createStorage('build', settings), {
    subscribe: vi.fn(),
  });

  expect(store.getState().settings).toMatchObject(settings);
});

it('opens the Golf settings', () => {
  const settings = {
    kind: 'putt',
    preset: 'smooth',
    measureIds: { full: null, putt: null },
  };

  const store = createGolfStore(createStorage('golf', settings));

  expect(store.getState().settings).toMatchObject(settings);
});

it('opens the Listen settings', () => {
  const settings = {
    isLocked: false,
    isClickOn: true,
    areCuesOn: false,
    cuePauseS: 8,
  };

  const store = createListenSettingsStore(
    createStorage('listenSettings', settings),
  );

  expect(store.getState()).toMatchObject(settings);
});
