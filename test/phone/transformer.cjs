/**
 * A screen test loads about 2,000 modules, which SWC compiles ten times faster than Babel.
 * Babel compiles only the files that need the worklets plugin, as in vite.config.mts.
 */
const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

const WORKLET_PATH_PATTERN =
  /^(?!.*node_modules)|node_modules\/react-native-gesture-handler\//;
const WORKLET_SOURCE_PATTERN =
  /['"](worklet|react-native-(reanimated|gesture-handler))['"]/;

const createSwcTransformer = parser =>
  swcJest.createTransformer({
    swcrc: false,
    inputSourceMap: false,
    sourceMaps: true,
    jsc: {
      parser,
      transform: {
        react: { runtime: 'automatic' },
        useDefineForClassFields: false,
      },
    },
    // Like Metro's inline requires, this loads a module when one of its exports is first read.
    module: { lazy: { patterns: ['^\\.'] }, strictMode: false },
  });

const babelTransformer = babelJest.createTransformer();
const typeScriptTransformer = createSwcTransformer({ syntax: 'typescript' });
const flowTransformer = createSwcTransformer({
  syntax: 'flow',
  jsx: true,
  enums: true,
  components: true,
  patternMatching: true,
});

function selectTransformer(source, filePath) {
  if (
    WORKLET_PATH_PATTERN.test(filePath) &&
    WORKLET_SOURCE_PATTERN.test(source)
  ) {
    return babelTransformer;
  }
  return filePath.endsWith('.js') ? flowTransformer : typeScriptTransformer;
}

module.exports = {
  getCacheKey: (source, filePath, options) =>
    selectTransformer(source, filePath).getCacheKey(source, filePath, options),
  process: (source, filePath, options) =>
    selectTransformer(source, filePath).process(source, filePath, options),
};
