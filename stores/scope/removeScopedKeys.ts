import type { KeyValueStore } from '../../services/KeyValueStore';

/** The first path segment of each key that outlives an account scope. */
const PERSISTENT_NAMESPACES = [
  // Erased when that account is deleted.
  'account',
  // A guest's records that have not moved to an account.
  'guest',
  // These belong to the device. A new key of this kind starts with `device/`.
  'appearance',
  'device',
  'listenSettings',
  'session',
];

/** Removes every stored value that the next user of the device must not inherit. */
export function removeScopedKeys(keyValueStore: KeyValueStore): void {
  for (const key of keyValueStore.getAllKeys()) {
    if (!PERSISTENT_NAMESPACES.includes(key.split('/')[0])) {
      keyValueStore.removeKey(key);
    }
  }
}
