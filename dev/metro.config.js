const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source and its node_modules are in the parent directory.
config.watchFolders = [path.dirname(__dirname)];
// As in the root configuration, for the license texts.
config.resolver.assetExts.push('txt');

module.exports = config;
