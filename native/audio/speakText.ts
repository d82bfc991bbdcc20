import Speech, { type EventProps } from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import {
  SPEECH_LANGUAGE,
  type Cancel,
  type SessionSharing,
} from '../../services/AudioPlayer';

/** Speaks on the system's engine, and calls `onEnd` when it has finished, failed or been stopped. */
export function speakText(
  text: string,
  sharing: SessionSharing,
  onEnd: () => void,
): Cancel {
  let isCancelled = false;
  const pendingId = Speech.speak(text, {
    language: SPEECH_LANGUAGE,
    // On iOS, the library's ducking deactivates the shared audio session, which would stop Listen.
    ducking: sharing === 'mixed' && Platform.OS === 'android',
  }).catch(error => {
    console.warn('Failed to start speech', error);
    reportEnd();
  });

  function reportEnd(): void {
    if (!isCancelled) {
      onEnd();
    }
  }

  /** An event can belong to the previous utterance, and can arrive before `speak` resolves. */
  async function handleEndEvent({ id }: EventProps): Promise<void> {
    if (id === (await pendingId)) {
      reportEnd();
    }
  }

  const subscriptions = [
    Speech.onFinish(handleEndEvent),
    Speech.onError(handleEndEvent),
    Speech.onStopped(handleEndEvent),
  ];
  return () => {
    isCancelled = true;
    subscriptions.forEach(subscription => subscription.remove());
    Speech.stop().catch(error => console.warn('Failed to stop speech', error));
  };
}
