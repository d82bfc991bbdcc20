import NetInfo from '@react-native-community/netinfo';
import { ListenerSet } from '../services/ListenerSet';
import type { NetworkMonitor } from '../services/NetworkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  const listeners = new ListenerSet<boolean>();
  let isOnline = true;

  // The default reachability test polls a third party's host. A failed request tells the app enough.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    isOnline = isConnected !== false;
    listeners.emit(isOnline);
  });
  return { isOnline: () => isOnline, subscribe: listeners.subscribe };
}
