const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines INSTEP_SERVER_URL, so a new value must invalidate the transform cache.
  cacheVersion: process.env.INSTEP_SERVER_URL ?? 'development',
});
