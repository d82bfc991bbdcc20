import type { KeyValueStore } from '../../services/KeyValueStore';
import { MemoryStore } from '../fakes/MemoryStore';

/** The storage of one device. Like localStorage, it can be full, and it tells other tabs of a write later. */
export class SharedStorage extends MemoryStore implements KeyValueStore {
  isFull = false;
  writtenKeys: string[] = [];
  private readonly listeners: ((key: string) => void)[] = [];

  override setString(key: string, value: string) {
    if (this.isFull) {
      throw new Error('QuotaExceededError');
    }
    super.setString(key, value);
    this.writtenKeys.push(key);
  }

  override removeKey(key: string) {
    super.removeKey(key);
    this.writtenKeys.push(key);
  }

  subscribeToExternalChanges(listener: (key: string) => void) {
    this.listeners.push(listener);
    return () => {};
  }

  emitStorageEvents() {
    for (const key of this.writtenKeys.splice(0)) {
      this.listeners.forEach(listener => listener(key));
    }
  }
}
