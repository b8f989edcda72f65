const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const MAX_DATABASE_MEGABYTES = 512;

/** Raises AsyncStorage's total size on Android from its default of 6 MB. */
module.exports = function withAsyncStorageSize(expoConfig) {
  return withGradleProperties(expoConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter((property) => property.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(MAX_DATABASE_MEGABYTES) },
    ];
    return config;
  });
};
