import type { Unsubscribe } from './ListenerSet';

export interface NetworkMonitor {
  /** False only when the device has no connection. The server may be unreachable either way. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
