const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

// expo-notifications adds the push entitlement, which local notifications do not need.
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

// expo-dev-client adds these to find Metro on the local network.
function withoutLocalNetworkAccess(config) {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSBonjourServices;
    delete modConfig.modResults.NSLocalNetworkUsageDescription;
    return modConfig;
  });
}

module.exports = (config, { isDevelopment }) =>
  withoutPushEntitlement(isDevelopment ? config : withoutLocalNetworkAccess(config));
