const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');
const babelConfig = require('./babel.config');

/** Generated files, among them a C++ build tree, that Metro must not crawl or watch. */
const BLOCKED_DIRECTORIES = ['.cache', 'output'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache key omits the Babel configuration.
  cacheVersion: JSON.stringify(babelConfig),
  resolver: { blockList: BLOCKED_DIRECTORIES.map(createDirectoryPattern) },
  transformer: {
    // A module that is imported by name is evaluated at its first use, not at launch.
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: false, inlineRequires: true },
    }),
  },
});
