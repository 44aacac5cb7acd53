const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// This directory is a second Expo project root; the app's source and packages are one level up.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
