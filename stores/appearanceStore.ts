import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStore } from '../services/KeyValueStore';
import { StoredValue } from './StoredValue';

const appearanceSchema = z.enum(['dark', 'light', 'system']);
export type Appearance = z.infer<typeof appearanceSchema>;

export interface AppearanceState {
  appearance: Appearance;
  setAppearance(appearance: Appearance): void;
}

export type AppearanceStore = StoreApi<AppearanceState>;

/** The appearance belongs to the device, and does not sync. */
export function createAppearanceStore(
  keyValueStore: KeyValueStore,
): AppearanceStore {
  const storedAppearance = new StoredValue(
    keyValueStore,
    'appearance',
    appearanceSchema,
  );
  return createStore<AppearanceState>(set => ({
    appearance: storedAppearance.readValue() ?? 'dark',
    setAppearance(appearance) {
      set({ appearance });
      storedAppearance.writeValueIfPossible(appearance);
    },
  }));
}
