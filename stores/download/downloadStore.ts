import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import {
  findSongDownload,
  listFileNames,
  type SongDownload,
} from '../../domain/download/songDownload';
import type { Track } from '../../model/track';
import type { AppServices } from '../../services/AppServices';
import type { AudioResolver } from '../player/AudioResolver';
import { subscribeToAccountExit, type SessionStore } from '../sessionStore';
import { StoredValue } from '../StoredValue';
import { SYSTEM_CLOCK, type CancelTimer, type Clock } from '../sync/Clock';
import { UNDO_TIMEOUT_MS, type ShelfStore } from '../sync/shelfStore';
import type { DownloadedSongs } from './DownloadedSongs';
import { DownloadQueue, IDLE_QUEUE, type QueueState } from './DownloadQueue';

/** A weak signal or a stopped server interrupts the queue without any network event. */
export const RETRY_DELAY_MS = 15_000;

interface DownloadState extends QueueState {
  /** The saved playlists that the user downloads, in the order of the requests. */
  playlistIds: string[];
  /** Returns false, and changes nothing, when the storage is too full to record the request. */
  downloadPlaylist(playlistId: string): boolean;
  /** Also cancels. Deletes the songs that no other downloaded playlist has. */
  removeDownload(playlistId: string): Promise<void>;
  /** Reads the directory again, and downloads each song that failed or is missing. */
  retryDownloads(): Promise<void>;
}

export type DownloadStore = StoreApi<DownloadState>;

interface DownloadDependencies {
  audioResolver: Pick<
    AudioResolver,
    'changes' | 'hasDeviceFile' | 'loadLibrary'
  >;
  downloadedSongs: DownloadedSongs;
  session: SessionStore;
  shelf: ShelfStore;
}

/** Keeps the stored songs equal to the songs of the downloaded playlists. */
export function createDownloadStore(
  {
    foregroundMonitor,
    keyValueStore,
    networkMonitor,
  }: Pick<
    AppServices,
    'foregroundMonitor' | 'keyValueStore' | 'networkMonitor'
  >,
  { audioResolver, downloadedSongs, session, shelf }: DownloadDependencies,
  clock: Clock = SYSTEM_CLOCK,
): DownloadStore {
  const storedIds = new StoredValue(
    keyValueStore,
    'downloads',
    z.array(z.string()),
  );
  let cancelCleanup: CancelTimer | undefined;
  let cancelRetry: CancelTimer | undefined;

  const queue = new DownloadQueue({
    songs: downloadedSongs,
    networkMonitor,
    listPendingSongs,
    onChange: state => store.setState(state),
  });

  const store = createStore<DownloadState>((set, get) => ({
    ...IDLE_QUEUE,
    playlistIds: storedIds.readValue() ?? [],
    retryDownloads,

    downloadPlaylist(playlistId) {
      const playlistIds = [...new Set([...get().playlistIds, playlistId])];
      if (!writePlaylistIds(playlistIds)) {
        return false;
      }
      set({ playlistIds });
      retryDownloads();
      return true;
    },

    async removeDownload(playlistId) {
      set({ playlistIds: get().playlistIds.filter(id => id !== playlistId) });
      // The deletion comes first, because a full disk has no space for the write.
      await deleteUnusedFiles();
      writePlaylistIds(get().playlistIds);
      await retryDownloads();
    },
  }));

  function writePlaylistIds(playlistIds: string[]): boolean {
    try {
      storedIds.writeValue(playlistIds);
      return true;
    } catch {
      return false;
    }
  }

  function listTracks(): Track[] {
    const { playlists } = shelf.getState();
    const { playlistIds } = store.getState();
    return playlistIds.flatMap(id => playlists[id]?.tracks ?? []);
  }

  function listPendingSongs(): SongDownload[] {
    return listTracks().flatMap(track => {
      const song = findSongDownload(track);
      const isPending =
        song &&
        !downloadedSongs.hasSong(song) &&
        !audioResolver.hasDeviceFile(track);
      return isPending ? song : [];
    });
  }

  function deleteUnusedFiles(): Promise<void> {
    return downloadedSongs.deleteUnusedFiles(() =>
      listTracks()
        .flatMap(track => findSongDownload(track) ?? [])
        .flatMap(listFileNames),
    );
  }

  async function runQueue(): Promise<void> {
    if (listPendingSongs().length > 0) {
      // A song that the user has as a file needs no download.
      await audioResolver.loadLibrary();
    }
    queue.runQueue();
  }

  async function retryDownloads(): Promise<void> {
    await downloadedSongs.refreshListing();
    queue.clearFailures();
    await runQueue();
  }

  store.subscribe(({ interruption, progress }, previous) => {
    if (interruption !== previous.interruption) {
      cancelRetry?.();
      if (interruption === 'offline' && networkMonitor.isOnline()) {
        cancelRetry = clock.startTimer(retryDownloads, RETRY_DELAY_MS);
      }
    }
    // A cancelled song can complete a file before it notices the cancellation.
    const endedSongId = progress ? null : previous.progress?.songId;
    if (
      endedSongId &&
      !listTracks().some(({ songId }) => songId === endedSongId)
    ) {
      scheduleCleanup();
    }
  });

  /** The delay lets Undo restore a song or a playlist together with its download. */
  function scheduleCleanup(): void {
    cancelCleanup?.();
    if (session.getState().user) {
      cancelCleanup = clock.startTimer(deleteUnusedFiles, UNDO_TIMEOUT_MS);
    }
  }

  shelf.subscribe(({ playlists }, previous) => {
    const { playlistIds } = store.getState();
    if (playlistIds.some(id => playlists[id] !== previous.playlists[id])) {
      scheduleCleanup();
      runQueue();
    }
  });

  session.subscribe(({ isExpired }, previous) => {
    if (previous.isExpired && !isExpired) {
      retryDownloads();
    }
  });

  // The store of the next scope has no `playlistIds`, so it deletes every file when it starts.
  subscribeToAccountExit(session, () => {
    cancelCleanup?.();
    store.setState({ playlistIds: [], interruption: null });
    queue.runQueue();
  });

  storedIds.subscribeToExternalChanges(ids =>
    store.setState({ playlistIds: ids ?? [] }),
  );

  audioResolver.changes.subscribe(runQueue);
  foregroundMonitor.subscribe(isForeground => isForeground && retryDownloads());
  networkMonitor.subscribe(isOnline => isOnline && retryDownloads());
  deleteUnusedFiles();
  return store;
}
