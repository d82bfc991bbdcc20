import { createStore } from 'zustand';
import type { KeyValueStore } from '../../services/KeyValueStore';
import { connectSystemControls } from './connectSystemControls';
import {
  createListenSettingsStore,
  type ListenSettingsStore,
} from './listenSettingsStore';
import {
  createListenStore,
  type ListenStore,
  type ProgressStore,
} from './listenStore';
import { persistWorkout } from './persistWorkout';
import type { PlaybackServices } from './PlaybackEngine';
import { ZERO_PROGRESS } from './PlaybackState';
import { createPreviewStore, type PreviewStore } from './previewStore';

interface PlayerServices extends PlaybackServices {
  api: { serverUrl: string };
  keyValueStore: KeyValueStore;
}

/** All sound of the app. Starting one sound pauses or stops the other. */
export interface Player {
  listen: ListenStore;
  /** Separate from `listen`, so that progress re-renders only what shows it. */
  progress: ProgressStore;
  settings: ListenSettingsStore;
  preview: PreviewStore;
  /** Stops a song's preview or an audition, and lets a countdown finish. */
  stopSongPreview(): void;
  /** Pauses Listen, stops any preview, and resolves when the audio session is free for a recording. */
  releaseAudio(): Promise<void>;
}

export function createPlayer(services: PlayerServices): Player {
  const { api, audioPlayer, keyValueStore } = services;
  const settings = createListenSettingsStore(keyValueStore);
  const progress = createStore(() => ZERO_PROGRESS);
  const listen = createListenStore(services, settings, progress, stopPreview);
  const preview = createPreviewStore(services, pauseListen);
  connectSystemControls(audioPlayer, api.serverUrl, listen, progress);
  persistWorkout(services, listen, progress);

  function stopPreview(): void {
    preview.getState().stopSound();
  }

  function stopSongPreview(): void {
    const { songId, auditionBpm } = preview.getState();
    if (songId !== null || auditionBpm !== null) {
      stopPreview();
    }
  }

  function pauseListen(): void {
    listen.getState().pausePlayback();
  }

  function releaseAudio(): Promise<void> {
    pauseListen();
    stopPreview();
    return audioPlayer.releaseSession();
  }

  return { listen, progress, settings, preview, stopSongPreview, releaseAudio };
}
