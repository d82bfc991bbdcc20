import type { QueryClient } from '@tanstack/react-query';
import type { AppServices } from '../services/AppServices';
import { createAppearanceStore, type AppearanceStore } from './appearanceStore';
import { createBuildStore, type BuildStore } from './buildStore';
import { createDraftStore, type DraftStore } from './draftStore';
import { createPlayer, type Player } from './player/Player';
import { PlaylistEditor } from './PlaylistEditor';
import { createQueryClient } from './queryClient';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSyncedStores, type SyncedStores } from './sync/SyncedStores';

export interface AppStores extends SyncedStores {
  appearance: AppearanceStore;
  build: BuildStore;
  draft: DraftStore;
  playlistEditor: PlaylistEditor;
  player: Player;
  queryClient: QueryClient;
  session: SessionStore;
}

export function createAppStores(services: AppServices): AppStores {
  const session = createSessionStore(services);
  const syncedStores = createSyncedStores(services, session);
  const draft = createDraftStore(services.keyValueStore, session);
  return {
    ...syncedStores,
    appearance: createAppearanceStore(services.keyValueStore),
    player: createPlayer(services),
    build: createBuildStore(services.keyValueStore),
    draft,
    playlistEditor: new PlaylistEditor(
      services.api.generation,
      draft,
      syncedStores.shelf,
    ),
    queryClient: createQueryClient(services.networkMonitor, session),
    session,
  };
}
