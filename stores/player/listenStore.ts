import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import {
  getAudioAvailability,
  getDefaultMode,
  type PlaybackMode,
} from '../../domain/playback/playbackMode';
import {
  findReplacements,
  rebaseTrackChoices,
} from '../../domain/playback/rebaseTrackChoices';
import type { Track } from '../../model/track';
import { createProgram, getSoundSettings } from './createProgram';
import type { ListenSettingsStore } from './listenSettingsStore';
import type { ListenPlaylist, ListenState } from './ListenState';
import { PlaybackEngine, type PlaybackServices } from './PlaybackEngine';
import {
  IDLE_PLAYBACK,
  ZERO_PROGRESS,
  type PlaybackProgress,
  type PlaybackState,
} from './PlaybackState';
import * as commands from './playheadCommands';

export type ListenStore = StoreApi<ListenState>;
export type ProgressStore = StoreApi<PlaybackProgress>;

const STOPPED_STATE = {
  ...IDLE_PLAYBACK,
  playlist: null,
  mode: null,
  tempoOverrideBpm: null,
  swingOverride: null,
  trackChoices: new Map<string, Track>(),
  isRestored: false,
};

export function createListenStore(
  services: PlaybackServices,
  settingsStore: ListenSettingsStore,
  progressStore: ProgressStore,
  stopOtherSounds: () => void,
): ListenStore {
  const { audioResolver } = services;
  const { findListenSource } = audioResolver;
  let engine: PlaybackEngine | null = null;
  let sourceUrls: (string | undefined)[] = [];
  let fileBpms: (number | undefined)[] = [];

  const store = createStore<ListenState>((set, get) => ({
    ...STOPPED_STATE,
    availability: 'none',

    startPlaylist(playlist, mode) {
      openPlaylist(playlist, mode);
      engine?.resumePlayback();
      if (!audioResolver.isLibraryLoaded()) {
        restartWithLibrary(playlist, mode);
      }
    },

    restorePlaylist(playlist, mode, position, trackChoices) {
      openPlaylist(playlist, mode);
      set({ trackChoices });
      configureEngine();
      engine?.runCommand(playhead =>
        commands.restorePosition(playhead, position),
      );
      set({ isRestored: true });
    },

    updatePlaylist(playlist) {
      const { playlist: previousPlaylist, queue, trackChoices } = get();
      const replacements = findReplacements(
        previousPlaylist?.tracks ?? [],
        playlist.tracks,
        findListenSource,
      );
      set({
        playlist,
        trackChoices: rebaseTrackChoices(trackChoices, queue, replacements),
      });
      configureEngine();
    },

    removeSongAudio(songId) {
      const { playlist, queue, trackChoices } = get();
      if (!playlist) {
        return;
      }
      const tracks = playlist.tracks.map(track =>
        track.songId === songId
          ? { ...track, audioUrl: null, previewUrl: null }
          : track,
      );
      const replacements = new Map([[songId, null]]);
      set({
        trackChoices: rebaseTrackChoices(trackChoices, queue, replacements),
      });
      get().updatePlaylist({ ...playlist, tracks });
    },

    selectMode(mode) {
      if (mode === 'coach' || get().mode === 'coach') {
        // The session's sharing is set when it is activated.
        get().pausePlayback();
      }
      set({ mode });
      configureEngine();
      get().resumePlayback();
    },

    resumePlayback() {
      const { status, playlist, mode } = get();
      if (status === 'ended' && playlist && mode) {
        openPlaylist(playlist, mode);
      }
      stopOtherSounds();
      engine?.resumePlayback();
    },

    stopPlayback() {
      stopOtherSounds();
      engine?.dispose();
      engine = null;
      progressStore.setState(ZERO_PROGRESS);
      set(STOPPED_STATE);
    },

    skipToIndex(index) {
      engine?.clipCache.clearFailures();
      engine?.runCommand(playhead => commands.skipToIndex(playhead, index));
    },

    setTempoOverride(tempoOverrideBpm) {
      set({ tempoOverrideBpm });
      engine?.runCommand(({ songPlayer }) => {
        songPlayer.tempoOverrideBpm = tempoOverrideBpm;
      });
    },

    setNextTrack(track) {
      const songId = get().item?.track?.songId;
      if (songId) {
        const trackChoices = new Map(get().trackChoices);
        trackChoices.delete(songId);
        if (track) {
          trackChoices.set(songId, track);
        }
        set({ trackChoices });
        configureEngine();
      }
    },

    setSwingOverride(swingOverride) {
      set({ swingOverride });
      configureEngine();
    },

    getPosition: () => engine && commands.getPosition(engine.playhead),
    pausePlayback: () => engine?.pausePlayback(),
    seekToPosition: positionS =>
      engine?.runCommand(playhead =>
        commands.seekToPosition(playhead, positionS),
      ),
    skipToNext: () => engine?.runCommand(commands.skipToNext),
    skipToPrevious: () => engine?.runCommand(commands.skipToPrevious),
    skipToSection: index =>
      engine?.runCommand(({ sectionClock }) =>
        sectionClock.moveToSection(index),
      ),
    skipToNextSection: () => engine?.runCommand(commands.skipToNextSection),
    setSectionHeld: isHeld =>
      engine?.runCommand(({ sectionClock }) => sectionClock.setHeld(isHeld)),
  }));

  function openPlaylist(playlist: ListenPlaylist, mode?: PlaybackMode): void {
    store.getState().stopPlayback();
    const availability = getAudioAvailability(playlist, findListenSource);
    store.setState({
      playlist,
      mode: mode ?? getDefaultMode(playlist, availability),
    });
    configureEngine();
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

  function listFileBpms(): (number | undefined)[] {
    const tracks = store.getState().playlist?.tracks ?? [];
    return tracks.map(track => findListenSource(track)?.fileBpm);
  }

  function configureEngine(): void {
    const { playlist, mode, swingOverride, trackChoices } = store.getState();
    if (!playlist) {
      return;
    }
    sourceUrls = listSourceUrls();
    fileBpms = listFileBpms();
    store.setState({
      availability: getAudioAvailability(playlist, findListenSource),
    });
    if (!mode) {
      return;
    }
    const choices = {
      playlist,
      mode,
      swingOverride,
      trackChoices,
      settings: settingsStore.getState(),
    };
    const program = createProgram(choices, findListenSource);
    const soundSettings = getSoundSettings(choices);
    if (engine) {
      engine.replaceProgram(program, soundSettings);
    } else {
      engine = new PlaybackEngine(
        services,
        program,
        soundSettings,
        publishState,
      );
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
    if (
      !shallow(sourceUrls, listSourceUrls()) ||
      !shallow(fileBpms, listFileBpms())
    ) {
      configureEngine();
    }
  });
  return store;
}
