import {
  AudioManager,
  PlaybackNotificationManager,
} from 'react-native-audio-api';
import type { HttpTransport } from '../../services/api/HttpTransport';
import { createAudioScheduler } from '../../services/audio/createAudioScheduler';
import type { AudioPlayer, NowPlaying } from '../../services/AudioPlayer';
import { createNativeGraph } from './createNativeGraph';
import { subscribeToAudioEvents } from './subscribeToAudioEvents';

const LOCK_SCREEN_CONTROLS = [
  'play',
  'pause',
  'nextTrack',
  'previousTrack',
  'seekTo',
] as const;

type NativeGraph = ReturnType<typeof createNativeGraph>;

export function createNativeAudioPlayer(transport: HttpTransport): AudioPlayer {
  let graph: NativeGraph | null = null;
  let hasControls = false;
  let lastOperation = Promise.resolve();

  function getGraph(): NativeGraph {
    graph ??= createNativeGraph();
    return graph;
  }

  /** The library runs these calls on a thread pool, where a pause could overtake the play before it. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(error =>
      console.warn('Audio session operation failed', error),
    );
    return result;
  }

  async function activateSession(): Promise<void> {
    // Set on every activation, because a recording leaves the iOS category at record-only.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playback',
      iosMode: 'default',
    });
    await AudioManager.setAudioSessionActivity(true);
    AudioManager.observeAudioInterruptions(true);
    await getGraph().context.resume();
  }

  async function suspendSession(): Promise<void> {
    await graph?.context.suspend();
  }

  async function releaseSession(): Promise<void> {
    await suspendSession();
    AudioManager.observeAudioInterruptions(false);
    await AudioManager.setAudioSessionActivity(false);
  }

  async function setNowPlaying(nowPlaying: NowPlaying | null): Promise<void> {
    if (!nowPlaying) {
      hasControls = false;
      return PlaybackNotificationManager.hide();
    }
    const { title, artist, album, artUrl, isPlaying } = nowPlaying;
    await PlaybackNotificationManager.show({
      title,
      artist,
      album,
      ...(artUrl !== null && { artwork: artUrl }),
      duration: nowPlaying.durationS,
      elapsedTime: nowPlaying.positionS,
      speed: isPlaying ? 1 : 0,
      state: isPlaying ? 'playing' : 'paused',
    });
    if (!hasControls) {
      for (const control of LOCK_SCREEN_CONTROLS) {
        await PlaybackNotificationManager.enableControl(control, true);
      }
      hasControls = true;
    }
  }

  return {
    ...createAudioScheduler(getGraph, transport),
    activateSession: () => enqueueOperation(activateSession),
    suspendSession: () => enqueueOperation(suspendSession),
    releaseSession() {
      enqueueOperation(releaseSession);
      return lastOperation;
    },
    setNowPlaying: nowPlaying =>
      enqueueOperation(() => setNowPlaying(nowPlaying)),
    subscribe: subscribeToAudioEvents,
  };
}
