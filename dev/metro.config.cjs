const { getDefaultConfig } = require('expo/metro-config');

const { transformer } = require('../app/metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = transformer.getTransformOptions;

module.exports = config;
