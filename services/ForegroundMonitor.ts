import type { Unsubscribe } from './ListenerSet';

export interface ForegroundMonitor {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
