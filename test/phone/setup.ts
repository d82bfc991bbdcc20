import { setUpTests } from 'react-native-reanimated';

/** react-native-sortables logs these on every mount under Jest. */
const SORTABLES_WARNINGS =
  /Dependencies should only be used on the web|animatedRef is not initialized/;
const FRAME_DURATION_MS = 16;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();
setUpTests();

// The mock of react-native-worklets has a delay of 0, which fake timers run 1,000 times a second and out of order.
global.requestAnimationFrame = callback =>
  setTimeout(() => callback(performance.now()), FRAME_DURATION_MS);
global.cancelAnimationFrame = timer => clearTimeout(timer);

const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!SORTABLES_WARNINGS.test(message)) {
    logWarning(message, ...details);
  }
};
