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
  rideId: null,
  tuning: DEFAULT_TUNING,
  isTasteInvitationDismissed: false,
};

export interface BuildState {
  settings: BuildSettings;
  /** What the Build screen would generate now, for Tuning and the artist picker. It is not stored. */
  target: (PlaylistTarget & { title: string }) | null;
  updateSettings(changes: Partial<BuildSettings>): void;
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
  return createStore<BuildState>((set, get) => ({
    settings: storedSettings.readValue() ?? DEFAULT_SETTINGS,
    target: null,

    updateSettings(changes) {
      set({ settings: { ...get().settings, ...changes } });
      storedSettings.writeValueIfPossible(get().settings);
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
}
