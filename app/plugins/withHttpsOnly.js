const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Android 8 and older allow plain HTTP unless told. The debug manifest turns it back on.
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return manifest;
  });
