// Drops the push entitlement that expo-notifications adds, since every notification is local.

const { withEntitlementsPlist } = require('expo/config-plugins');

// Plugins take effect last to first, so app.json lists this one before expo-notifications.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
