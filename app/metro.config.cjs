const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel compiles the imports and exports, as it does in the Jest tests. Expo's default transform emits a getter for
// each export and interop helpers in each module, which adds about 0.2 MB to each bundle.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
