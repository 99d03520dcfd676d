// Stops Sentry reporting Android's "not responding" freezes, as those reports skip the scrubber.

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/**
 * Sentry has no JavaScript option for this, but reads the manifest when JavaScript starts it.
 * @param {import('expo/config').ExpoConfig} config
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    addMetaDataItemToMainApplication(application, 'io.sentry.anr.enable', 'false');
    return mod;
  });
