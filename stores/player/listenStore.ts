import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { TrackChoices } from '../../domain/playback/applyTrackChoices';
import {
  getAudioAvailability,
  getDefaultMode,
  type AudioAvailability,
  type PlaybackMode,
} from '../../domain/playback/playbackMode';
import type { PublicPlaylist } from '../../model/playlist';
import type { SwingTempo } from '../../model/swing';
import type { Track } from '../../model/track';
import { createProgram, getSoundSettings } from './createProgram';
import type { ListenSettingsStore } from './listenSettingsStore';
import { PlaybackEngine, type PlaybackServices } from './PlaybackEngine';
import {
  IDLE_PLAYBACK,
  ZERO_PROGRESS,
  type PlaybackProgress,
  type PlaybackState,
} from './PlaybackState';
import * as commands from './playheadCommands';

/** A draft or a saved playlist has an `id`, and a shared one has none. */
export type ListenPlaylist = PublicPlaylist & { id?: string };

export interface ListenState extends PlaybackState {
  playlist: ListenPlaylist | null;
  /** Null until the user chooses, for a playlist that has no default mode. */
  mode: PlaybackMode | null;
  availability: AudioAvailability;
  tempoOverrideBpm: number | null;
  swingOverride: SwingTempo | null;
  trackChoices: TrackChoices;
  /** True for playback that an earlier process of the app started. */
  isRestored: boolean;
  startPlaylist(playlist: ListenPlaylist, mode?: PlaybackMode): void;
  /** Opens a playlist at `position`, paused. */
  restorePlaylist(
    playlist: ListenPlaylist,
    mode: PlaybackMode,
    position: commands.PlayheadPosition,
    trackChoices: TrackChoices,
  ): void;
  getPosition(): commands.PlayheadPosition | null;
  /** Applies an edit of the playlist without interrupting it. */
  updatePlaylist(playlist: ListenPlaylist): void;
  /** Drops the server's audio of a song that has been deleted there. */
  removeSongAudio(songId: string): void;
  selectMode(mode: PlaybackMode): void;
  /** Starts again from the beginning when the playlist has ended. */
  resumePlayback(): void;
  pausePlayback(): void;
  /** Also forgets the playlist, which closes the mini player. */
  stopPlayback(): void;
  seekToPosition(positionS: number): void;
  skipToIndex(index: number): void;
  skipToNext(): void;
  skipToPrevious(): void;
  skipToSection(index: number): void;
  skipToNextSection(): void;
  /** A held section's clock stands still while its music continues. */
  setSectionHeld(isHeld: boolean): void;
  /** The music glides to `bpm`, within the limits of Lock to target. Null returns to the playlist's target. */
  setTempoOverride(bpm: number | null): void;
  /** Plays `track`, which need not be in the playlist, after the current song. Null withdraws the choice. */
  setNextTrack(track: Track | null): void;
  /** Replaces the swing of the cues, and the tempo where no song plays. */
  setSwingOverride(swing: SwingTempo | null): void;
}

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
      set({ playlist });
      configureEngine();
    },

    removeSongAudio(songId) {
      const { playlist, trackChoices } = get();
      if (!playlist) {
        return;
      }
      const otherChoices = [...trackChoices].filter(
        ([, track]) => track.songId !== songId,
      );
      const tracks = playlist.tracks.map(track =>
        track.songId === songId
          ? { ...track, audioUrl: null, previewUrl: null }
          : track,
      );
      set({ trackChoices: new Map(otherChoices) });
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
