const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Android otherwise mirrors the strip when the device's language is written right to left. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
};
