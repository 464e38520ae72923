const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// On Android, async storage holds 6 MB unless this is set. Its android/config.gradle reads it.
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (properties) => {
    properties.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      properties.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return properties;
  });
