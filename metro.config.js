const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// License texts ship as files. As strings they would be a tenth of the bytecode.
config.resolver.assetExts.push('txt');

module.exports = config;
