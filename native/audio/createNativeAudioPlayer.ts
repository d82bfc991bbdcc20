import { AudioManager } from 'react-native-audio-api';
import type { HttpTransport } from '../../services/api/HttpTransport';
import { createAudioScheduler } from '../../services/audio/createAudioScheduler';
import type {
  AudioEvent,
  AudioPlayer,
  AudioScheduler,
  Cancel,
} from '../../services/AudioPlayer';
import { ListenerSet } from '../../services/ListenerSet';
import { LockScreen } from './LockScreen';
import { NativeOutput } from './NativeOutput';
import { speakText } from './speakText';
import { subscribeToAudioEvents } from './subscribeToAudioEvents';

export function createNativeAudioPlayer(transport: HttpTransport): AudioPlayer {
  const listeners = new ListenerSet<AudioEvent>();
  const lockScreen = new LockScreen();
  const output = new NativeOutput(reportStall);
  const scheduler = createAudioScheduler(() => output.getGraph(), transport);
  const endSystemDucking = followSystemDucking(scheduler);
  let lastOperation = Promise.resolve();
  subscribeToAudioEvents(listeners.emit);

  /** Listen pauses, and resumes on a new context unless this one never ran. */
  function reportStall(hasRun: boolean): void {
    listeners.emit({ type: 'interruptionBegan' });
    listeners.emit({ type: 'interruptionEnded', shouldResume: hasRun });
  }

  /** The library runs these calls on a thread pool, which does not preserve their order. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(error =>
      console.warn('Audio session operation failed', error),
    );
    return result;
  }

  return {
    ...scheduler,
    activateSession(sharing = 'exclusive') {
      // A new request for the audio focus gets no event for the end of an earlier loss.
      endSystemDucking();
      return enqueueOperation(() => output.activateSession(sharing));
    },
    suspendSession: () => enqueueOperation(() => output.suspendSession()),
    releaseSession() {
      enqueueOperation(() => output.releaseSession());
      return lastOperation;
    },
    setNowPlaying: nowPlaying =>
      enqueueOperation(() => lockScreen.setNowPlaying(nowPlaying)),
    speakText: (text, onEnd) => speakText(text, output.sharing, onEnd),
    subscribe: listeners.subscribe,
  };
}

/**
 * Ducks the music under another app's voice prompt on Android, until the next change of audio focus.
 * Returns a function that ends the current ducking.
 */
function followSystemDucking(scheduler: AudioScheduler): () => void {
  let cancelDucking: Cancel | null = null;
  function endDucking(): void {
    cancelDucking?.();
    cancelDucking = null;
  }
  AudioManager.addSystemEventListener('duck', () => {
    cancelDucking ??= scheduler.duckMusic();
  });
  AudioManager.addSystemEventListener('interruption', endDucking);
  return endDucking;
}
