const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel converts the ES modules, as it does in React Native's own setup and under Jest. Expo's
// conversion adds a getter function for each export, which enlarges the Hermes bundle.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
