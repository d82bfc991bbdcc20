const { inlineAnalysisPlugin } = require('./scripts/inlineAnalysisPlugin.cjs');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod 4 uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    [
      'transform-inline-environment-variables',
      { include: ['INSTEP_SERVER_URL'] },
    ],
    inlineAnalysisPlugin,
    'react-native-worklets/plugin',
  ],
  env: {
    // Jest has no module loader for `import()`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
