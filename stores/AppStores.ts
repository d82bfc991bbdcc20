import type { QueryClient } from '@tanstack/react-query';
import type { AppServices } from '../services/AppServices';
import { createAppearanceStore, type AppearanceStore } from './appearanceStore';
import { createQueryClient } from './queryClient';
import { createSessionStore, type SessionStore } from './sessionStore';

export interface AppStores {
  appearance: AppearanceStore;
  queryClient: QueryClient;
  session: SessionStore;
}

export function createAppStores(services: AppServices): AppStores {
  const session = createSessionStore(services);
  return {
    appearance: createAppearanceStore(services.keyValueStore),
    queryClient: createQueryClient(services.networkMonitor, session),
    session,
  };
}
