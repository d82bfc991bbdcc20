import { ListenerSet } from '../../services/ListenerSet';
import type { NetworkMonitor } from '../../services/NetworkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new ListenerSet<boolean>();
  private hasConnection = true;

  subscribe = this.listeners.subscribe;

  isOnline = () => this.hasConnection;

  setOnline(isOnline: boolean) {
    this.hasConnection = isOnline;
    this.listeners.emit(isOnline);
  }
}
