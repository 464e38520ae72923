const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications claims Apple's push service, but every notification here is made on the phone.
// Plugins change a file in reverse order, so this one is listed first.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
