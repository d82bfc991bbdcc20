import { AudioManager } from 'react-native-audio-api';
import type { HttpTransport } from '../../services/api/HttpTransport';
import { createAudioScheduler } from '../../services/audio/createAudioScheduler';
import type { AudioPlayer } from '../../services/AudioPlayer';
import { createNativeGraph, type NativeGraph } from './createNativeGraph';
import { LockScreen } from './LockScreen';
import { subscribeToAudioEvents } from './subscribeToAudioEvents';

export function createNativeAudioPlayer(transport: HttpTransport): AudioPlayer {
  let graph: NativeGraph | null = null;
  const lockScreen = new LockScreen();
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

  return {
    ...createAudioScheduler(getGraph, transport),
    activateSession: () => enqueueOperation(activateSession),
    suspendSession: () => enqueueOperation(suspendSession),
    releaseSession() {
      enqueueOperation(releaseSession);
      return lastOperation;
    },
    setNowPlaying: nowPlaying =>
      enqueueOperation(() => lockScreen.setNowPlaying(nowPlaying)),
    subscribe: subscribeToAudioEvents,
  };
}
