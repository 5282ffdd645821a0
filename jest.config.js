const { getAndroidPreset, getIOSPreset } = require("jest-expo/config");

function createProject(displayName, preset, testMatch) {
  // watchPlugins is a global option, which Jest rejects inside a project.
  const { watchPlugins, ...projectOptions } = preset;
  return {
    ...projectOptions,
    displayName,
    testMatch,
    roots: ["<rootDir>/test", "<rootDir>/src"],
    testEnvironment: "<rootDir>/test/support/jest/environment.js",
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The package's prebuilt files contain worklets compiled for an older Reanimated.
      "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
    },
    transform: { "\\.ttf$": "<rootDir>/test/support/jest/fontTransformer.js", ...preset.transform },
    transformIgnorePatterns: [
      "/node_modules/(?!(react-native|@react-native|@react-navigation|standard-navigation|expo|@expo|@shopify))",
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [
      ...preset.setupFiles,
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/support/jest/removeNonHermesApis.js",
      "<rootDir>/test/support/jest/mockNativeLibraries.js",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/support/jest/registerHooks.js"],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject("ios", getIOSPreset(), ["<rootDir>/test/**/*.test.js?(x)"]),
    createProject("android", getAndroidPreset(), ["<rootDir>/test/{acceptance,services}/**/*.test.js?(x)"]),
  ],
};
