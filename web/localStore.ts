import type { KeyValueStore } from '../services/KeyValueStore';

/** Stores values in localStorage, under keys that start with `id`. */
export function createLocalStore(id: string): KeyValueStore {
  const prefix = `${id}/`;
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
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
