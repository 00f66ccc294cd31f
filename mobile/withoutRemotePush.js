const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications adds Apple's push entitlement unasked. Alerts here are local, so a build must not need it. */
module.exports = (config) =>
    withEntitlementsPlist(config, (entitlements) => {
        delete entitlements.modResults['aps-environment'];
        return entitlements;
    });
