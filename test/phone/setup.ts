// Loaded first, because it registers hooks, and restarts fake timers that are already installed.
import '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

const FRAME_DURATION_MS = 16;

jest.mock('@lodev09/react-native-true-sheet', () =>
  require('@lodev09/react-native-true-sheet/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React's scheduler keeps the preset's mock, which reads the real time and records every call.
performance.now = () => Date.now();
jest.useFakeTimers();
setUpTests();

// The mock of react-native-worklets has a delay of 0, which fake timers run 1,000 times a second and out of order.
global.requestAnimationFrame = callback =>
  setTimeout(() => callback(performance.now()), FRAME_DURATION_MS);
global.cancelAnimationFrame = timer => clearTimeout(timer);
