const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks iOS for push, which local reminders do not need. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
