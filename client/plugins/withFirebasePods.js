const { withPodfile } = require("expo/config-plugins");

const DISABLE_SPM_LINE = "$RNFirebaseDisableSPM = true";

/** Does what the Firebase plugin's disableSPM option does, for a build that has no Firebase files and so no such plugin. */
function withFirebasePods(config) {
  return withPodfile(config, (podfileConfig) => {
    const podfile = podfileConfig.modResults;
    if (!podfile.contents.includes(DISABLE_SPM_LINE)) {
      podfile.contents = `${DISABLE_SPM_LINE}\n${podfile.contents}`;
    }
    return podfileConfig;
  });
}

module.exports = withFirebasePods;
