import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { applyCorrection } from '../../domain/music/deviceSongEdits';
import { needsAnalysis } from '../../domain/music/deviceSongStatus';
import type { DeviceSong } from '../../model/deviceSong';
import type { UploadCorrection } from '../../model/upload';
import type { KeyValueStore } from '../../services/KeyValueStore';
import type { Unsubscribe } from '../../services/ListenerSet';
import type { MusicServices } from '../../services/MusicServices';
import { StoredValue } from '../StoredValue';
import { AnalysisQueue, type AnalysisState } from './AnalysisQueue';
import type { DeviceSongLookup } from './DeviceSongLookup';
import { findDeviceSong } from './findDeviceSong';
import { SongAnalyzer } from './SongAnalyzer';
import type { SongChange, SongTable } from './SongTable';

/** An interrupted analysis resumes after the first screen has rendered. */
const RESUME_DELAY_MS = 3000;

interface DeviceMusicState extends DeviceSongLookup {
  /** Ordered by artist, then title. */
  songs: DeviceSong[];
  analysis: AnalysisState;
  getSong(songId: string): DeviceSong | undefined;
  /** Reports the songs that were added or changed. */
  subscribeToSongs(listener: (changes: SongChange[]) => void): Unsubscribe;
  /** Starts the analysis of the songs that need it, unless it is paused. */
  analyzeNewSongs(): Promise<void>;
  setAnalysisPaused(isPaused: boolean): void;
  /** Measures the beats of `songIds` in order, ahead of playback. */
  prepareBeats(songIds: string[]): void;
  correctSong(songId: string, correction: UploadCorrection): Promise<void>;
  /** Deletes the app's copies. The next scan adds a song again whose own file still exists. */
  removeSongs(songs: DeviceSong[]): Promise<void>;
}

export type DeviceMusicStore = StoreApi<DeviceMusicState>;

export function createDeviceMusicStore(
  services: MusicServices & { keyValueStore: KeyValueStore },
  table: SongTable,
): DeviceMusicStore {
  const storedStatus = new StoredValue(
    services.keyValueStore,
    'device/musicAnalysis',
    z.string(),
  );
  const initialStatus = storedStatus.readValue();
  const isPaused = initialStatus === 'paused';
  const analyzer = new SongAnalyzer(services, table);
  const queue = new AnalysisQueue(analyzer, isPaused, analysis => {
    if (analysis.status !== store.getState().analysis.status) {
      storedStatus.writeValueIfPossible(analysis.status);
    }
    store.setState({ analysis });
  });

  const store = createStore<DeviceMusicState>(set => ({
    isLoaded: false,
    songs: [],
    analysis: { status: isPaused ? 'paused' : 'idle', songTimeMs: null },

    // Other music plays without the library. A scan reports a storage that cannot be read.
    loadLibrary: () => table.loadSongs().catch(() => set({ isLoaded: true })),

    getSong: songId => table.getSong(songId),

    subscribeToSongs: table.changes.subscribe,

    findSong: reference => findDeviceSong(table, reference),

    async readAudio(songId) {
      await table.loadSongs();
      const song = table.getSong(songId);
      const audio = song && (await services.musicFiles.readAudio(song.file));
      if (!audio) {
        await analyzer.saveProblem(songId, 'missing');
        throw new Error(`No file exists for songId ${songId}`);
      }
      return audio;
    },

    async loadBeats(songId) {
      await table.loadSongs();
      return analyzer.loadBeats(songId);
    },

    analyzeNewSongs: () => queue.runQueue(),

    setAnalysisPaused: value => queue.setPaused(value),

    prepareBeats: songIds => queue.prepareBeats(songIds),

    correctSong: (songId, correction) =>
      table.updateSong(songId, song => applyCorrection(song, correction)),

    async removeSongs(songs) {
      for (const { file } of songs.filter(song => song.file.isCopy)) {
        await services.musicFiles.deleteCopy(file);
      }
      await table.removeSongs(songs);
    },
  }));

  table.changes.subscribe(changes => {
    store.setState({ isLoaded: true, songs: table.listSongs() });
    // The first songs of a long scan become usable before it ends.
    if (changes.some(({ song }) => needsAnalysis(song))) {
      queue.runQueue();
    }
  });
  storedStatus.subscribeToExternalChanges(status => {
    const wasPaused = store.getState().analysis.status === 'paused';
    const isNowPaused = status === 'paused';
    if (isNowPaused !== wasPaused) {
      queue.setPaused(isNowPaused);
    }
  });
  if (initialStatus === 'running') {
    setTimeout(async () => {
      await store.getState().loadLibrary();
      await queue.runQueue();
    }, RESUME_DELAY_MS);
  }
  return store;
}
