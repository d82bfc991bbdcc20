import type { Unsubscribe } from './ListenerSet';

/** Synchronous local storage that survives a restart. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  /** Throws when the storage is full. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  getAllKeys(): string[];
  /** Reports each key that another browser tab writes or removes. Absent where the storage has one writer. */
  subscribeToExternalChanges?(listener: (key: string) => void): Unsubscribe;
}

export function removeKeysWithPrefix(
  keyValueStore: KeyValueStore,
  prefix: string,
): void {
  for (const key of keyValueStore.getAllKeys()) {
    if (key.startsWith(prefix)) {
      keyValueStore.removeKey(key);
    }
  }
}
