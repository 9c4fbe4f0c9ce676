const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Shared by the app and the preview, so that both compile the same styles. */
module.exports = function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, "global.css"),
    configPath: path.join(__dirname, "tailwind.config.js"),
    // The native default is 14, which would make the phone smaller than the preview.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
