const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications adds it, but the app shows only local notifications. A personal Apple team cannot sign it. */
function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/** expo-task-manager adds it, but background sync uses only the `processing` mode. */
function removeFetchBackgroundMode(config) {
  config.modResults.UIBackgroundModes = config.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
  return config;
}

/** Mods run in reverse order, so this must be the first entry of `plugins`. */
module.exports = function withoutUnusedIosCapabilities(expoConfig) {
  return withInfoPlist(withEntitlementsPlist(expoConfig, removePushEntitlement), removeFetchBackgroundMode);
};
