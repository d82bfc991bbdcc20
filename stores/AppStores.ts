import type { QueryClient } from '@tanstack/react-query';
import type { AppServices } from '../services/AppServices';
import {
  createActivityImportStore,
  type ActivityImportStore,
} from './activityImportStore';
import { createAppearanceStore, type AppearanceStore } from './appearanceStore';
import { createBpmStores, type BpmStores } from './bpm/BpmStores';
import { createBuildStore, type BuildStore } from './buildStore';
import { DownloadedSongs } from './download/DownloadedSongs';
import {
  createDownloadStore,
  type DownloadStore,
} from './download/downloadStore';
import { createDraftStore, type DraftStore } from './draftStore';
import { followPlaylistEdits } from './player/followPlaylistEdits';
import { createExportStore, type ExportStore } from './export/exportStore';
import { createGolfStore, type GolfStore } from './golf/golfStore';
import { createMusicStores, type MusicStores } from './music/MusicStores';
import { AudioResolver } from './player/AudioResolver';
import { createPlayer, type Player } from './player/Player';
import { PlaylistEditor } from './PlaylistEditor';
import { PlaylistGenerator } from './PlaylistGenerator';
import { createQueryClient } from './queryClient';
import {
  createSessionStore,
  subscribeToAccountExit,
  type SessionStore,
} from './sessionStore';
import { followTempoWithSongs } from './steps/followTempoWithSongs';
import { getUserMusic } from './steps/getUserMusic';
import { createStepStore, type StepStore } from './steps/stepStore';
import { createSyncedStores, type SyncedStores } from './sync/SyncedStores';
import { createTasteStore, type TasteStore } from './taste/tasteStore';
import {
  createWorkoutEditorStore,
  type WorkoutEditorStore,
} from './workout/workoutEditorStore';

/** These stores last as long as the process, and hold no account's content. */
interface DeviceStores extends MusicStores {
  appearance: AppearanceStore;
  session: SessionStore;
}

/** These stores last for one AccountScope. */
interface ScopedStores extends BpmStores, SyncedStores {
  activityImport: ActivityImportStore;
  audioResolver: AudioResolver;
  build: BuildStore;
  downloads: DownloadStore;
  draft: DraftStore;
  golf: GolfStore;
  playlistEditor: PlaylistEditor;
  playlistGenerator: PlaylistGenerator;
  player: Player;
  queryClient: QueryClient;
  steps: StepStore;
  streamingExport: ExportStore;
  taste: TasteStore;
  workoutEditor: WorkoutEditorStore;
}

export type AppStores = DeviceStores & ScopedStores;

export function createDeviceStores(services: AppServices): DeviceStores {
  return {
    ...createMusicStores(services),
    appearance: createAppearanceStore(services.keyValueStore),
    session: createSessionStore(services),
  };
}

export function createScopedStores(
  services: AppServices,
  { deviceMusic, session }: DeviceStores,
): ScopedStores {
  const syncedStores = createSyncedStores(services, session);
  const build = createBuildStore(services.keyValueStore);
  const draft = createDraftStore(services.keyValueStore);
  const downloadedSongs = new DownloadedSongs(services);
  const audioResolver = new AudioResolver(
    services,
    deviceMusic,
    downloadedSongs,
  );
  subscribeToAccountExit(session, () => audioResolver.dispose());
  const player = createPlayer({ ...services, audioResolver });
  followPlaylistEdits(player.listen, {
    draft,
    shelf: syncedStores.shelf,
    session,
  });
  const queryClient = createQueryClient(services.networkMonitor, session);
  const taste = createTasteStore(syncedStores);
  followTempoWithSongs(player.listen, {
    audioResolver,
    networkMonitor: services.networkMonitor,
    getUserMusic: playlistId =>
      getUserMusic(
        { ...syncedStores, build, deviceMusic, draft, taste },
        playlistId,
      ),
  });
  const playlistGenerator = new PlaylistGenerator(
    services.api.generation,
    taste,
  );
  return {
    ...syncedStores,
    ...createBpmStores(services, {
      ...syncedStores,
      draft,
      player,
      queryClient,
      session,
    }),
    activityImport: createActivityImportStore(services.filePicker, {
      ...syncedStores,
      build,
    }),
    audioResolver,
    player,
    build,
    downloads: createDownloadStore(services, {
      audioResolver,
      downloadedSongs,
      session,
      shelf: syncedStores.shelf,
    }),
    draft,
    golf: createGolfStore(services.keyValueStore),
    playlistGenerator,
    playlistEditor: new PlaylistEditor(
      playlistGenerator,
      draft,
      syncedStores.shelf,
    ),
    queryClient,
    steps: createStepStore(services, player.listen),
    streamingExport: createExportStore(services, {
      profile: syncedStores.profile,
      queryClient,
      session,
    }),
    taste,
    workoutEditor: createWorkoutEditorStore(services.filePicker, {
      ...syncedStores,
      build,
    }),
  };
}
