import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import {
  DEFAULT_DURATION_S,
  MAX_DURATION_S,
  MIN_DURATION_S,
} from '../model/generation';
import { modeSchema, type PlaylistTarget } from '../model/playlist';
import { shapeSchema, targetBpmSchema } from '../model/tempo';
import { DEFAULT_TUNING, MAX_SEED_COUNT, tuningSchema } from '../model/tuning';
import type { WorkoutSport } from '../model/workout';
import type { KeyValueStore } from '../services/KeyValueStore';
import { StoredValue } from './StoredValue';

const buildSettingsSchema = z.object({
  mode: modeSchema,
  targetBpm: targetBpmSchema,
  /** `shape` is remembered while `isShaped` is false. */
  isShaped: z.boolean(),
  shape: shapeSchema,
  /** The length of a tempo or golf playlist. */
  durationS: z.int().min(MIN_DURATION_S).max(MAX_DURATION_S),
  runKind: z.enum(['steady', 'intervals']),
  rideKind: z.enum(['route', 'workout']).default('route'),
  /** The id of a saved workout or a template. Any other value selects the newest workout, or else the first template. */
  runWorkoutId: z.string().nullable().default(null),
  rideWorkoutId: z.string().nullable().default(null),
  /** Null, or the id of a deleted ride, selects the newest one. */
  rideId: z.string().nullable(),
  tuning: tuningSchema,
  isTasteInvitationDismissed: z.boolean().default(false),
});
export type BuildSettings = z.infer<typeof buildSettingsSchema>;

const DEFAULT_SETTINGS: BuildSettings = {
  mode: 'tempo',
  targetBpm: 160,
  isShaped: false,
  shape: { curve: 'bell', startBpm: 120, endBpm: 160 },
  durationS: DEFAULT_DURATION_S,
  runKind: 'steady',
  rideKind: 'route',
  runWorkoutId: null,
  rideWorkoutId: null,
  rideId: null,
  tuning: DEFAULT_TUNING,
  isTasteInvitationDismissed: false,
};

export interface BuildState {
  settings: BuildSettings;
  /** What the Build screen would generate now, for Tuning and the artist picker. It is not stored. */
  target: (PlaylistTarget & { title: string }) | null;
  updateSettings(changes: Partial<BuildSettings>): void;
  selectWorkout(sport: WorkoutSport, workoutId: string): void;
  /** Adds a seed to the tuning. Returns false when it already has MAX_SEED_COUNT others. */
  addSeed(songId: string): boolean;
}

export type BuildStore = StoreApi<BuildState>;

export function createBuildStore(keyValueStore: KeyValueStore): BuildStore {
  const storedSettings = new StoredValue(
    keyValueStore,
    'build',
    buildSettingsSchema,
  );
  const store = createStore<BuildState>((set, get) => ({
    settings: storedSettings.readValue() ?? DEFAULT_SETTINGS,
    target: null,

    updateSettings(changes) {
      set({ settings: { ...get().settings, ...changes } });
      storedSettings.writeValueIfPossible(get().settings);
    },

    selectWorkout(sport, workoutId) {
      get().updateSettings(
        sport === 'run'
          ? { mode: 'run', runKind: 'intervals', runWorkoutId: workoutId }
          : { mode: 'ride', rideKind: 'workout', rideWorkoutId: workoutId },
      );
    },

    addSeed(songId) {
      const { settings, updateSettings } = get();
      const seedSongIds = [
        ...new Set([...settings.tuning.seedSongIds, songId]),
      ];
      if (seedSongIds.length > MAX_SEED_COUNT) {
        return false;
      }
      updateSettings({ tuning: { ...settings.tuning, seedSongIds } });
      return true;
    },
  }));
  storedSettings.subscribeToExternalChanges(settings =>
    store.setState({ settings: settings ?? DEFAULT_SETTINGS }),
  );
  return store;
}
