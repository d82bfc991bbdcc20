import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import {
  applySongChanges,
  type SongChange,
} from '../../domain/playback/applySongChanges';
import { createQueue } from '../../domain/playback/createQueue';
import type { ToneSettings } from '../../domain/playback/listTones';
import {
  getAudioAvailability,
  getDefaultMode,
  type AudioAvailability,
  type PlaybackMode,
} from '../../domain/playback/playbackMode';
import type { PublicPlaylist } from '../../model/playlist';
import type {
  ListenSettings,
  ListenSettingsStore,
} from './listenSettingsStore';
import { PlaybackEngine, type PlaybackServices } from './PlaybackEngine';
import {
  IDLE_PLAYBACK,
  ZERO_PROGRESS,
  type PlaybackProgress,
  type PlaybackState,
} from './PlaybackState';

/** A draft or a saved playlist has an `id`, and a shared one has none. */
export type ListenPlaylist = PublicPlaylist & { id?: string };

export interface ListenState extends PlaybackState {
  playlist: ListenPlaylist | null;
  /** Null until the user chooses, for a playlist that has no default mode. */
  mode: PlaybackMode | null;
  availability: AudioAvailability;
  startPlaylist(playlist: ListenPlaylist, mode?: PlaybackMode): void;
  /** Applies an edit of the playlist without interrupting it. */
  updatePlaylist(playlist: ListenPlaylist): void;
  selectMode(mode: PlaybackMode): void;
  resumePlayback(): void;
  pausePlayback(): void;
  /** Also forgets the playlist, which closes the mini player. */
  stopPlayback(): void;
  seekToPosition(positionS: number): void;
  skipToIndex(index: number): void;
  skipToNext(): void;
  skipToPrevious(): void;
}

export type ListenStore = StoreApi<ListenState>;
export type ProgressStore = StoreApi<PlaybackProgress>;

export function createListenStore(
  services: PlaybackServices,
  settingsStore: ListenSettingsStore,
  progressStore: ProgressStore,
  stopOtherSounds: () => void,
): ListenStore {
  const { audioResolver } = services;
  const { findListenSource } = audioResolver;
  let engine: PlaybackEngine | null = null;
  let songChanges: SongChange[] = [];
  let sourceUrls: (string | undefined)[] = [];

  const store = createStore<ListenState>((set, get) => ({
    ...IDLE_PLAYBACK,
    playlist: null,
    mode: null,
    availability: 'none',

    startPlaylist(playlist, mode) {
      get().stopPlayback();
      const availability = getAudioAvailability(playlist, findListenSource);
      set({ playlist, mode: mode ?? getDefaultMode(playlist, availability) });
      configureEngine();
      get().resumePlayback();
      if (!audioResolver.isLibraryLoaded()) {
        restartWithLibrary(playlist, mode);
      }
    },

    updatePlaylist(playlist) {
      set({ playlist });
      configureEngine();
    },

    selectMode(mode) {
      songChanges = [];
      set({ mode });
      configureEngine();
      get().resumePlayback();
    },

    resumePlayback() {
      stopOtherSounds();
      engine?.resumePlayback();
    },

    stopPlayback() {
      stopOtherSounds();
      engine?.dispose();
      engine = null;
      songChanges = [];
      progressStore.setState(ZERO_PROGRESS);
      set({ ...IDLE_PLAYBACK, playlist: null, mode: null });
    },

    pausePlayback: () => engine?.pausePlayback(),
    seekToPosition: positionS => engine?.seekToPosition(positionS),
    skipToIndex: index => engine?.skipToIndex(index),
    skipToNext: () =>
      get().mode === 'segmentClock' ? changeSong('skip') : engine?.skipToNext(),
    skipToPrevious: () =>
      get().mode === 'segmentClock'
        ? changeSong('restart')
        : engine?.skipToPrevious(),
  }));

  function changeSong(type: SongChange['type']): void {
    const timeS = engine?.getPlaylistTimeS() ?? null;
    if (timeS !== null) {
      songChanges.push({ type, timeS });
      configureEngine();
    }
  }

  /** Playback does not wait for the library, because a browser starts audio only during a press. */
  async function restartWithLibrary(
    playlist: ListenPlaylist,
    mode?: PlaybackMode,
  ): Promise<void> {
    const initialUrls = sourceUrls;
    await audioResolver.loadLibrary();
    const isInPlayer = store.getState().playlist === playlist;
    if (isInPlayer && !shallow(initialUrls, listSourceUrls())) {
      store.getState().startPlaylist(playlist, mode);
    }
  }

  function listSourceUrls(): (string | undefined)[] {
    const tracks = store.getState().playlist?.tracks ?? [];
    return tracks.map(track => findListenSource(track)?.url);
  }

  function configureEngine(): void {
    const { playlist, mode } = store.getState();
    if (!playlist) {
      return;
    }
    sourceUrls = listSourceUrls();
    store.setState({
      availability: getAudioAvailability(playlist, findListenSource),
    });
    if (!mode) {
      return;
    }
    const settings = settingsStore.getState();
    const queue = applySongChanges(
      createQueue(playlist, mode, settings.isLocked, findListenSource),
      songChanges,
    );
    const toneSettings = getToneSettings(playlist, settings);
    if (engine) {
      engine.replaceQueue(queue, toneSettings);
    } else {
      engine = new PlaybackEngine(services, queue, toneSettings, publishState);
    }
  }

  function publishState(
    playback: PlaybackState,
    progress: PlaybackProgress,
  ): void {
    progressStore.setState(progress);
    const state = store.getState();
    if (!shallow(state, { ...state, ...playback })) {
      store.setState(playback);
    }
  }

  settingsStore.subscribe(configureEngine);
  audioResolver.changes.subscribe(() => {
    if (!shallow(sourceUrls, listSourceUrls())) {
      configureEngine();
    }
  });
  return store;
}

function getToneSettings(
  { swing }: PublicPlaylist,
  { isClickOn, areCuesOn, cuePauseS }: ListenSettings,
): ToneSettings {
  return {
    isClickOn,
    cues: swing && areCuesOn ? { swing, pauseS: cuePauseS } : null,
  };
}
