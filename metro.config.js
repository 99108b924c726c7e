const { getDefaultConfig } = require('@react-native/metro-config');

const config = getDefaultConfig(__dirname);

// The bundle of `npm run weather:refresh` takes the sample's place.
config.resolver.sourceExts = ['refreshed.json', ...config.resolver.sourceExts];

module.exports = config;
