const {createHash} = require('node:crypto');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {readBuildEnvironment} = require('./scripts/buildEnvironment');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // dev/ is not listed, so an import of it fails to resolve.
  watchFolders: ['../node_modules', '../domain'].map(directory =>
    path.resolve(__dirname, directory),
  ),
  // Babel inlines the build variables, and Metro's cache key does not include them.
  cacheVersion: createHash('sha256')
    .update(JSON.stringify(readBuildEnvironment()))
    .digest('hex'),
});
