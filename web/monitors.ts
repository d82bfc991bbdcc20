import type { ForegroundMonitor } from '../services/ForegroundMonitor';
import type { Unsubscribe } from '../services/ListenerSet';
import type { NetworkMonitor } from '../services/NetworkMonitor';

export const networkMonitor: NetworkMonitor = {
  isOnline: () => navigator.onLine,
  subscribe: listener =>
    subscribeToEvents(['online', 'offline'], () => listener(navigator.onLine)),
};

export const foregroundMonitor: ForegroundMonitor = {
  subscribe: listener =>
    subscribeToEvents(['visibilitychange', 'focus'], () =>
      listener(!document.hidden),
    ),
};

function subscribeToEvents(
  eventNames: string[],
  listener: () => void,
): Unsubscribe {
  eventNames.forEach(name => window.addEventListener(name, listener));
  return () =>
    eventNames.forEach(name => window.removeEventListener(name, listener));
}
