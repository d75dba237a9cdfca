const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const phone = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = phone.transformer.getTransformOptions;

module.exports = config;
