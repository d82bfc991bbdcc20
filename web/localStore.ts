import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import type { KeyValueStore } from '../services/KeyValueStore';

/** Stored values are JSON, which never starts with this. */
const COMPRESSED_PREFIX = 'deflate:';

/** Stores values in localStorage, under keys that start with `id`. */
export function createLocalStore(id: string): KeyValueStore {
  const prefix = `${id}/`;
  return {
    getString(key) {
      const storedText = localStorage.getItem(prefix + key);
      return storedText === null ? undefined : decodeValue(storedText);
    },
    setString(key, value) {
      try {
        localStorage.setItem(prefix + key, value);
      } catch {
        // Compression halves a library import, but blocks the UI, so it applies only past the quota.
        localStorage.setItem(prefix + key, compressValue(value));
      }
    },
    removeKey: key => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    subscribeToExternalChanges(listener) {
      function handleStorageEvent({ key }: StorageEvent): void {
        if (key?.startsWith(prefix)) {
          listener(key.slice(prefix.length));
        }
      }
      window.addEventListener('storage', handleStorageEvent);
      return () => window.removeEventListener('storage', handleStorageEvent);
    },
  };
}

function compressValue(value: string): string {
  const bytes = deflateSync(new TextEncoder().encode(value), { level: 1 });
  return COMPRESSED_PREFIX + strFromU8(bytes, /* latin1 */ true);
}

function decodeValue(storedText: string): string {
  if (!storedText.startsWith(COMPRESSED_PREFIX)) {
    return storedText;
  }
  const bytes = strToU8(
    storedText.slice(COMPRESSED_PREFIX.length),
    /* latin1 */ true,
  );
  return new TextDecoder().decode(inflateSync(bytes));
}
