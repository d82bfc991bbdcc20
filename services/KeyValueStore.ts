/** Synchronous local storage that survives a restart. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  /** Throws when the storage is full. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  getAllKeys(): string[];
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
