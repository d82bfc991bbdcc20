import { createStore, type StoreApi } from 'zustand';
import type { AppServices } from '../../services/AppServices';
import {
  createDeviceStores,
  createScopedStores,
  type AppStores,
} from '../AppStores';
import { createGenerationRouter } from '../music/createGenerationRouter';
import { followDeviceSongs } from '../music/followDeviceSongs';
import { isAccountExit } from '../sessionStore';
import { bindServices } from './bindServices';
import { watchAccountDeletions } from './watchAccountDeletions';

/**
 * The lifetime of all state that belongs to one user of the device. It continues when a guest signs
 * in or a sign-in expires, and ends when the account signs out, is deleted or is replaced.
 */
export interface AccountScope {
  /** The number of scopes that have ended since launch. It is the React key of the whole UI. */
  index: number;
  /** Aborts when the scope ends. */
  signal: AbortSignal;
  stores: AppStores;
}

export type ScopeStore = StoreApi<AccountScope>;

/** Holds the current scope. The stores of a scope that ends are discarded, so none needs a reset. */
export function createScopeStore(services: AppServices): ScopeStore {
  const deviceStores = createDeviceStores(services);
  let controller = new AbortController();
  const store = createStore(() => createScope(0));

  function createScope(index: number): AccountScope {
    const { signal } = controller;
    // Each scope has its own copy of the session, which stays signed out once the scope has ended.
    const session = createStore(deviceStores.session.getState);
    const baseStores = { ...deviceStores, session };
    // The scope's stores call one generation API, whether a request runs here or on the server.
    const generation = createGenerationRouter(
      services.api.generation,
      deviceStores.deviceMusic,
      () => stores.taste.getState(),
    );
    const scopedServices = {
      ...bindServices(services, signal),
      api: { ...services.api, generation },
    };
    const stores: AppStores = {
      ...baseStores,
      ...createScopedStores(scopedServices, baseStores),
    };
    followDeviceSongs(stores.deviceMusic, stores);
    return { index, signal, stores };
  }

  deviceStores.session.subscribe((state, previousState) => {
    const { index, stores } = store.getState();
    stores.session.setState(state);
    if (isAccountExit(previousState, state)) {
      controller.abort();
      controller = new AbortController();
      store.setState(createScope(index + 1));
    }
  });
  watchAccountDeletions(services, deviceStores.session);
  return store;
}
