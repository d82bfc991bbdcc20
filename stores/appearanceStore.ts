import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { SORT_ORDERS, type SortOrder } from '../domain/shelf/sortPlaylists';
import type { KeyValueStore } from '../services/KeyValueStore';
import { StoredValue } from './StoredValue';

const appearanceSchema = z.enum(['dark', 'light', 'system']);
export type Appearance = z.infer<typeof appearanceSchema>;

export interface AppearanceState {
  appearance: Appearance;
  shelfSortOrder: SortOrder;
  setAppearance(appearance: Appearance): void;
  setShelfSortOrder(shelfSortOrder: SortOrder): void;
}

export type AppearanceStore = StoreApi<AppearanceState>;

/** The theme and the order of the Shelf belong to the device, and do not sync. */
export function createAppearanceStore(
  keyValueStore: KeyValueStore,
): AppearanceStore {
  const storedAppearance = new StoredValue(
    keyValueStore,
    'appearance',
    appearanceSchema,
  );
  const storedSortOrder = new StoredValue(
    keyValueStore,
    'device/shelfSortOrder',
    z.enum(SORT_ORDERS),
  );
  return createStore<AppearanceState>(set => ({
    appearance: storedAppearance.readValue() ?? 'dark',
    shelfSortOrder: storedSortOrder.readValue() ?? 'recent',
    setAppearance(appearance) {
      set({ appearance });
      storedAppearance.writeValueIfPossible(appearance);
    },
    setShelfSortOrder(shelfSortOrder) {
      set({ shelfSortOrder });
      storedSortOrder.writeValueIfPossible(shelfSortOrder);
    },
  }));
}
