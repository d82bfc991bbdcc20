import type { AppServices } from '../../services/AppServices';
import type { KeyValueStore } from '../../services/KeyValueStore';
import type { Unsubscribe } from '../../services/ListenerSet';

/** When `signal` aborts, the result ends its subscriptions and ignores writes to the storage. */
export function bindServices(
  services: AppServices,
  signal: AbortSignal,
): AppServices {
  const { foregroundMonitor, keyValueStore, networkMonitor } = services;
  return {
    ...services,
    foregroundMonitor: {
      subscribe: listener =>
        unsubscribeOnAbort(signal, foregroundMonitor.subscribe(listener)),
    },
    keyValueStore: bindStorage(keyValueStore, signal),
    networkMonitor: {
      isOnline: () => networkMonitor.isOnline(),
      subscribe: listener =>
        unsubscribeOnAbort(signal, networkMonitor.subscribe(listener)),
    },
  };
}

function bindStorage(
  keyValueStore: KeyValueStore,
  signal: AbortSignal,
): KeyValueStore {
  const subscribe =
    keyValueStore.subscribeToExternalChanges?.bind(keyValueStore);
  return {
    getString: key => keyValueStore.getString(key),
    getAllKeys: () => keyValueStore.getAllKeys(),
    setString(key, value) {
      if (!signal.aborted) {
        keyValueStore.setString(key, value);
      }
    },
    removeKey(key) {
      if (!signal.aborted) {
        keyValueStore.removeKey(key);
      }
    },
    subscribeToExternalChanges:
      subscribe &&
      (listener => unsubscribeOnAbort(signal, subscribe(listener))),
  };
}

function unsubscribeOnAbort(
  signal: AbortSignal,
  unsubscribe: Unsubscribe,
): Unsubscribe {
  signal.addEventListener('abort', unsubscribe);
  return () => {
    signal.removeEventListener('abort', unsubscribe);
    unsubscribe();
  };
}
