import type { KeyValueStore } from '../../services/KeyValueStore';

export class MemoryStore implements KeyValueStore {
  readonly values = new Map<string, string>();

  getString(key: string) {
    return this.values.get(key);
  }

  setString(key: string, value: string) {
    this.values.set(key, value);
  }

  removeKey(key: string) {
    this.values.delete(key);
  }

  getAllKeys() {
    return [...this.values.keys()];
  }
}
