const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Leaves imports to Babel, as bare React Native and Jest do. Expo's own transform wraps
// exports in getters, which adds about 4 % to the Hermes bundle.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
