const { withInfoPlist } = require('expo/config-plugins');

/** Removes the `fetch` mode that expo-task-manager adds. The app's only task needs `location`. */
module.exports = function removeBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const { modResults } = plistConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
};
