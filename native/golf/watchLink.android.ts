import { sendMessage, watchEvents } from 'react-native-wear-connectivity';
import type { WatchLink } from '../../services/createWatchMotionSource';

function ignoreResult(): void {}

export const watchLink: WatchLink = {
  subscribe(listener) {
    const unsubscribe = watchEvents.on('message', listener);
    return () => unsubscribe();
  },
  sendMessage: message => sendMessage(message, ignoreResult, ignoreResult),
};
