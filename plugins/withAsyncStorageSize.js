const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

/** Raises Android's 6 MB limit on AsyncStorage, which an account of 50,000 records exceeds. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter((item) => item.key !== PROPERTY.key);
    return { ...gradleConfig, modResults: [...otherItems, PROPERTY] };
  });
};
