const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/**
 * The rest alert is a local notification, but its library also sets up push: an entitlement that a
 * free Apple account cannot sign, and a registration with Google once Firebase is configured.
 * Changes are made in reverse order, so this goes before `expo-notifications`.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPush(config) {
  const withoutEntitlement = withEntitlementsPlist(config, (ios) => {
    delete ios.modResults['aps-environment'];
    return ios;
  });
  return withAndroidManifest(withoutEntitlement, (android) => {
    const application = getMainApplicationOrThrow(android.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return android;
  });
};
