const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds: reminders are local notifications.
 * Mods run in reverse order, so this plugin must be listed before expo-notifications.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
