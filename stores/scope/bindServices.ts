import type { AppServices } from '../../services/AppServices';
import type { KeyValueStore } from '../../services/KeyValueStore';
import { ListenerSet, type Unsubscribe } from '../../services/ListenerSet';

type BindSubscription = (unsubscribe: Unsubscribe) => Unsubscribe;

/** When `signal` aborts, the result ends its subscriptions and ignores writes to the storage. */
export function bindServices(
  services: AppServices,
  signal: AbortSignal,
): AppServices {
  const { foregroundMonitor, keyValueStore, networkMonitor } = services;
  const bindSubscription = createSubscriptionBinder(signal);
  return {
    ...services,
    foregroundMonitor: {
      subscribe: listener =>
        bindSubscription(foregroundMonitor.subscribe(listener)),
    },
    keyValueStore: bindStorage(keyValueStore, signal),
    networkMonitor: {
      isOnline: () => networkMonitor.isOnline(),
      subscribe: listener =>
        bindSubscription(networkMonitor.subscribe(listener)),
    },
  };
}

function bindStorage(
  keyValueStore: KeyValueStore,
  signal: AbortSignal,
): KeyValueStore {
  const bindSubscription = createSubscriptionBinder(signal);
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
      subscribe && (listener => bindSubscription(subscribe(listener))),
  };
}

/** One abort listener serves every subscription, because Node.js warns of a leak above ten. */
function createSubscriptionBinder(signal: AbortSignal): BindSubscription {
  const abortListeners = new ListenerSet();
  signal.addEventListener('abort', () => abortListeners.emit());
  return unsubscribe => {
    const removeAbortListener = abortListeners.subscribe(unsubscribe);
    return () => {
      removeAbortListener();
      unsubscribe();
    };
  };
}
