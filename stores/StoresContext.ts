import { createContext, useContext } from 'react';
import type { AppStores } from './AppStores';

export const StoresContext = createContext<AppStores | null>(null);

/** The `signal` of the current AccountScope. */
export const ScopeSignalContext = createContext<AbortSignal | null>(null);

/** Subscribe to one of the stores with zustand's `useStore(store, selector)`. */
export function useStores(): AppStores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores requires a StoresContext provider');
  }
  return stores;
}
