const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's AsyncStorage cap from its default of 6 MB. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter((item) => item.key !== PROPERTY_KEY);
    gradleConfig.modResults = [
      ...otherItems,
      { type: 'property', key: PROPERTY_KEY, value: String(megabytes) },
    ];
    return gradleConfig;
  });
};
