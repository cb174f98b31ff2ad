const { withInfoPlist } = require("expo/config-plugins");

/** Removes the "fetch" background mode, which expo-task-manager always adds and no task of the app uses. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const plist = plistConfig.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return plistConfig;
  });
}

module.exports = withoutBackgroundFetch;
