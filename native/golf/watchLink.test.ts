import { watchLink } from './watchLink.ios';

// Queues and replays messages as the library's WatchConnectivity.mm does.
jest.mock('react-native-watch-connectivity', () => {
  const listeners = new Set();
  const queuedMessages = [];
  return {
    watchEvents: {
      on(_event, listener) {
        listeners.add(listener);
        queuedMessages.splice(0).forEach(message => listener(message));
        return () => listeners.delete(listener);
      },
    },
    receiveMessage(message) {
      if (listeners.size === 0) {
        queuedMessages.push(message);
      }
      listeners.forEach(listener => listener(message));
    },
  };
});
const { receiveMessage } = jest.requireMock('react-native-watch-connectivity');

describe('watchLink on iOS', () => {
  it('discards a message that arrives between two subscriptions', () => {
    const unsubscribe = watchLink.subscribe(jest.fn());
    unsubscribe();
    receiveMessage({ captureId: 'previous' });
    const listener = jest.fn();

    watchLink.subscribe(listener);
    receiveMessage({ captureId: 'current' });

    expect(listener.mock.calls).toEqual([[{ captureId: 'current' }]]);
  });
});
