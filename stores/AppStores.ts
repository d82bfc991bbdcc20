import type { QueryClient } from '@tanstack/react-query';
import type { AppServices } from '../services/AppServices';
import { createAppearanceStore, type AppearanceStore } from './appearanceStore';
import { createQueryClient } from './queryClient';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSyncedStores, type SyncedStores } from './sync/SyncedStores';

export interface AppStores extends SyncedStores {
  appearance: AppearanceStore;
  queryClient: QueryClient;
  session: SessionStore;
}

export function createAppStores(services: AppServices): AppStores {
  const session = createSessionStore(services);
  return {
    ...createSyncedStores(services, session),
    appearance: createAppearanceStore(services.keyValueStore),
    queryClient: createQueryClient(services.networkMonitor, session),
    session,
  };
}
