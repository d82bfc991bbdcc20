import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStore } from '../../services/KeyValueStore';
import { StoredValue } from '../StoredValue';

export const MIN_CUE_PAUSE_S = 2;
/** A pause and a swing still fit into a 30-second preview. */
export const MAX_CUE_PAUSE_S = 20;

const listenSettingsSchema = z.object({
  isLocked: z.boolean().default(true),
  isClickOn: z.boolean().default(false),
  isCountdownOn: z.boolean().default(true),
  isSpeechOn: z.boolean().default(true),
  /** Applies to golf playlists. */
  areCuesOn: z.boolean().default(true),
  cuePauseS: z.int().min(MIN_CUE_PAUSE_S).max(MAX_CUE_PAUSE_S).default(5),
});
export type ListenSettings = z.infer<typeof listenSettingsSchema>;

const DEFAULT_SETTINGS = listenSettingsSchema.parse({});

export interface ListenSettingsState extends ListenSettings {
  changeSettings(changes: Partial<ListenSettings>): void;
}

export type ListenSettingsStore = StoreApi<ListenSettingsState>;

/** The settings belong to the device, and do not sync. */
export function createListenSettingsStore(
  keyValueStore: KeyValueStore,
): ListenSettingsStore {
  const storedSettings = new StoredValue(
    keyValueStore,
    'listenSettings',
    listenSettingsSchema,
  );
  const store = createStore<ListenSettingsState>((set, get) => ({
    ...(storedSettings.readValue() ?? DEFAULT_SETTINGS),
    changeSettings(changes) {
      set(changes);
      storedSettings.writeValueIfPossible(listenSettingsSchema.parse(get()));
    },
  }));
  storedSettings.subscribeToExternalChanges(settings =>
    store.setState(settings ?? DEFAULT_SETTINGS),
  );
  return store;
}
