import { sendMessage, watchEvents } from 'react-native-watch-connectivity';
import type { WatchLink } from '../../services/createWatchMotionSource';

// The library queues messages while it has no listener, and replays them to the next one.
// This permanent listener discards the messages that arrive between captures.
watchEvents.on('message', () => {});

export const watchLink: WatchLink = {
  subscribe: listener => watchEvents.on('message', listener),
  sendMessage: message => sendMessage(message, undefined, () => {}),
};
