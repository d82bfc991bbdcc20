import { createContext } from 'react';

/** False in a screen that is mounted behind another screen or tab. */
export const ScreenFocusContext = createContext(true);
