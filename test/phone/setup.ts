import { act } from '@testing-library/react-native/pure';
import { setUpTests } from 'react-native-reanimated';

/** react-native-sortables logs these on every mount under Jest. */
const SORTABLES_WARNINGS =
  /Dependencies should only be used on the web|animatedRef is not initialized/;
const FRAME_DURATION_MS = 17;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();
setUpTests();

const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!SORTABLES_WARNINGS.test(message)) {
    logWarning(message, ...details);
  }
};

// Runs the worklets that the last render scheduled, before Testing Library unmounts the app.
afterEach(() => act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS)));
