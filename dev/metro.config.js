// Bundles the dev entry as the app is bundled, watching the whole repository.

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const app = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = [
  ...app.resolver.blockList,
  /[\\/]\.local[\\/](web|data|results|phones)/,
];
config.transformer.getTransformOptions = app.transformer.getTransformOptions;

module.exports = config;
