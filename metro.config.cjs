const { hash } = require('node:crypto');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { bundleAnalysis } = require('./scripts/inlineAnalysisPlugin.cjs');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines INSTEP_SERVER_URL and the analysis, so a change to either must invalidate the transform cache.
  cacheVersion: hash('sha1', process.env.INSTEP_SERVER_URL + bundleAnalysis()),
});
