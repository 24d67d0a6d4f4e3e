const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/**
 * Raises AsyncStorage's total capacity on Android to `sizeMb`. A large account's cache fills the
 * default of 6 MB, and the command queue could then not be stored.
 */
module.exports = function withStorageCapacity(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [
      ...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeMb) },
    ],
  }));
};
