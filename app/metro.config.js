const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The workspace hoists node_modules to the root, and rules/ lives there too.
  watchFolders: [path.join(__dirname, '..')],
  // Babel writes these into the code, so what was cached under other values is stale.
  cacheVersion: [process.env.TELEPSYCH_SERVER, process.env.BUGSNAG_API_KEY].join(),
});
