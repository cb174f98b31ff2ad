const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** The Metro configuration of the production app and of the dev entry point. */
function createMetroConfig(projectDirectory) {
  return withNativeWind(getDefaultConfig(projectDirectory), {
    input: path.join(__dirname, "global.css"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
