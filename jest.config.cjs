const { availableParallelism } = require('node:os');

const transformedPackages = [
  '(jest-)?react-native[^/]*',
  '@borewit/text-codec',
  '@exodus/bytes',
  '@lodev09/react-native-true-sheet',
  '@material/material-color-utilities',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'media-typer',
  'music-metadata',
  'saxen',
  'strtok3',
  'token-types',
  'uuid',
  'win-guid',
];

// Tests that do not import react-native run in Vitest. Screens are the same on both platforms,
// so Android repeats only start-up, the adapters and the device's music.
const TEST_PATTERNS = {
  ios: ['**/*.test.tsx', 'native/**/*.test.ts'],
  android: [
    'App.test.tsx',
    'native/**/*.test.ts?(x)',
    'screens/MyMusic/*.test.tsx',
  ],
};

const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: TEST_PATTERNS[platform].map(pattern => `<rootDir>/${pattern}`),
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/server/dist/'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/test/seedRandom.ts',
    '<rootDir>/test/phone/setup.ts',
  ],
  // Reading a global of Jest's sandbox takes a hundred times as long as reading a variable.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
  transform: { '\\.(js|tsx?)$': '<rootDir>/test/phone/transformer.cjs' },
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
  ],
});

module.exports = {
  testTimeout: 120000,
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: ['ios', 'android'].map(createProject),
};
