const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications adds the push entitlement, which local reminders do not need. List this plugin
 * before that one: their modifications run in reverse order.
 */
function removePushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

module.exports = removePushEntitlement;
