import { DeviceEventEmitter } from 'react-native';
import {
  AudioManager,
  PlaybackNotificationManager,
} from 'react-native-audio-api';
import type { AudioEvent } from '../../services/AudioPlayer';

/** Sent by AudioOutputReceiver.kt, because the library reports route changes only on iOS. */
const ANDROID_OUTPUT_EVENT_NAME = 'audioOutputDisconnected';

const COMMAND_EVENTS = [
  ['playbackNotificationPlay', 'play'],
  ['playbackNotificationPause', 'pause'],
  ['playbackNotificationNextTrack', 'next'],
  ['playbackNotificationPreviousTrack', 'previous'],
  ['playbackNotificationDismissed', 'stop'],
] as const;

/** The subscriptions last as long as the app. */
export function subscribeToAudioEvents(
  listener: (event: AudioEvent) => void,
): void {
  for (const [eventName, type] of COMMAND_EVENTS) {
    PlaybackNotificationManager.addEventListener(eventName, () =>
      listener({ type }),
    );
  }
  PlaybackNotificationManager.addEventListener(
    'playbackNotificationSeekTo',
    ({ value }) => listener({ type: 'seek', positionS: value }),
  );
  AudioManager.addSystemEventListener(
    'interruption',
    ({ type, shouldResume }) =>
      listener(
        type === 'began'
          ? { type: 'interruptionBegan' }
          : { type: 'interruptionEnded', shouldResume },
      ),
  );
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') {
      listener({ type: 'outputDisconnected' });
    }
  });
  DeviceEventEmitter.addListener(ANDROID_OUTPUT_EVENT_NAME, () =>
    listener({ type: 'outputDisconnected' }),
  );
}
