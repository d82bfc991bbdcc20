/** Directories in import order: each may import only those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'stores',
  'services',
  'domain',
  'model',
];
const ENTRY_DIRECTORIES = ['native', 'web', 'server'];
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

/** In each zone, `target` must not import `from`. */
const IMPORT_ZONES = [
  { target: 'screens', from: 'navigation', except: ['routes.ts'] },
  ...LAYERS.slice(2).map(layer => ({
    target: layer,
    from: LAYERS.slice(0, LAYERS.indexOf(layer)),
  })),
  { target: ['stores', 'services', 'domain', 'model'], from: 'theme' },
  { target: 'theme', from: LAYERS },
  { target: [...LAYERS, 'theme', 'native', 'server'], from: 'App.tsx' },
  { target: [...LAYERS, 'theme', 'App.tsx'], from: ENTRY_DIRECTORIES },
  {
    target: 'native',
    from: ['navigation', 'screens', 'components', 'stores', 'web', 'server'],
  },
  { target: 'web', from: ['native', 'server'] },
  {
    target: 'server',
    from: [
      'navigation',
      'screens',
      'components',
      'stores',
      'services',
      'native',
      'web',
    ],
  },
  {
    target: [...LAYERS, ...ENTRY_DIRECTORIES, 'theme', 'App.tsx', 'index.js'],
    from: ['bench', 'dev', 'scripts', 'test'],
  },
];

const NODE_MODULES = {
  group: ['node:*'],
  message: 'This directory runs on the phone, where Node modules do not exist.',
};
const REACT_NATIVE_MODULES = {
  group: ['react-native', '@react-native*', 'styled-components'],
  message:
    'This directory also runs in Node. Inject the capability through AppServices.',
};
const REACT_MODULE = {
  group: ['react'],
  message: 'domain/ and model/ contain no React code.',
};

function restrictModules(directories, patterns) {
  return {
    files: directories.map(directory => `${directory}/**`),
    excludedFiles: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/build/', '/server/dist/'],
  settings: {
    'import/resolver': {
      node: { extensions: ['.ts', '.tsx', '.ios.ts', '.js'] },
    },
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: IMPORT_ZONES },
    ],
    'no-nested-ternary': 'error',
    // Hashing, binary formats and signal processing need bitwise operators.
    'no-bitwise': 'off',
  },
  overrides: [
    {
      files: ['*.cjs'],
      parserOptions: { ecmaVersion: 'latest' },
      env: { node: true },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: [...TEST_FILES, 'test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    { files: TEST_FILES, rules: { 'import/no-restricted-paths': 'off' } },
    {
      // Jest and tsc accept these globals, but Hermes does not define them.
      files: [
        'App.tsx',
        ...[...LAYERS, 'native', 'theme'].map(directory => `${directory}/**`),
      ],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': [
          'error',
          'Buffer',
          'DecompressionStream',
          'ReadableStream',
          'TextDecoder',
          'WebAssembly',
          'crypto',
          'structuredClone',
        ],
      },
    },
    restrictModules(
      ['native', 'navigation', 'screens', 'components', 'theme'],
      [NODE_MODULES],
    ),
    restrictModules(
      ['stores', 'services'],
      [NODE_MODULES, REACT_NATIVE_MODULES],
    ),
    restrictModules(
      ['domain', 'model'],
      [NODE_MODULES, REACT_NATIVE_MODULES, REACT_MODULE],
    ),
  ],
};
