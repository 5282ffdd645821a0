const { getDefaultConfig } = require("expo/metro-config");

/** The configuration that the app and the preview's static export share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The browser preview loads SQLite and Skia as WebAssembly.
  config.resolver.assetExts.push("wasm");
  // React Native's default, which Expo turns off: a module is evaluated when it is first used, not at start.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
