const { withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

/** expo-notifications always adds the remote push entitlement. Local notifications need none. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** expo-task-manager always adds the `fetch` mode. expo-background-task uses only `processing`. */
function withoutBackgroundFetchMode(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

/** List this plugin first in app.json: mods run in the reverse of the plugin order. */
module.exports = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutBackgroundFetchMode]);
