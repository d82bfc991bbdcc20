import { sendMessage, watchEvents } from 'react-native-watch-connectivity';
import type { WatchLink } from '../../services/createWatchMotionSource';

export const watchLink: WatchLink = {
  subscribe: listener => watchEvents.on('message', listener),
  sendMessage: message => sendMessage(message, undefined, () => {}),
};
