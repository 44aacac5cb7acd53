const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { readServerEnvironment } = require('./serverEnvironment');

module.exports = {
  ...getDefaultConfig(__dirname),
  // This directory is a second Expo project root; the app's source and packages are one level up.
  watchFolders: [path.dirname(__dirname)],
  // The preview's bundle inlines the app config, so a cached one would keep an earlier API port.
  cacheVersion: `api-port-${readServerEnvironment().PORT}`,
};
