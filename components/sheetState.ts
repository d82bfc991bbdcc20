import { createContext } from 'react';
import { createStore, useStore } from 'zustand';

export const openSheetCountStore = createStore(() => 0);

export function useIsSheetOpen(): boolean {
  return useStore(openSheetCountStore, count => count > 0);
}

/** True inside a sheet until the platform has presented it. */
export const SheetOpeningContext = createContext(false);
