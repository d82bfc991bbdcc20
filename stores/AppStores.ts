import type { QueryClient } from '@tanstack/react-query';
import type { AppServices } from '../services/AppServices';
import { createAppearanceStore, type AppearanceStore } from './appearanceStore';
import { createPlayer, type Player } from './player/Player';
import { createQueryClient } from './queryClient';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSyncedStores, type SyncedStores } from './sync/SyncedStores';

export interface AppStores extends SyncedStores {
  appearance: AppearanceStore;
  player: Player;
  queryClient: QueryClient;
  session: SessionStore;
}

export function createAppStores(services: AppServices): AppStores {
  const session = createSessionStore(services);
  return {
    ...createSyncedStores(services, session),
    appearance: createAppearanceStore(services.keyValueStore),
    player: createPlayer(services),
    queryClient: createQueryClient(services.networkMonitor, session),
    session,
  };
}
