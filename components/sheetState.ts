import { createContext } from 'react';
import { createStore } from 'zustand';

export const openSheetCountStore = createStore(() => 0);

/** True inside a sheet until the platform has presented it. */
export const SheetOpeningContext = createContext(false);
