module.exports = {
  entry: [
    "metro.config.js",
    "bench/{*.js,support/{replaceFetchGlobals,setUpRuntime}.js}",
    "dev/{index,metro.config}.js",
    // The preview's automation hook loads these by name.
    "dev/sampleData/*.js",
    "dev/samplePhotos.js",
    "e2e/{captureScenes.js,*.spec.js,*.bench.js,scenes/*.js}",
    "plugins/*.js",
    "scripts/*.js",
    "test/**/*.test.{js,jsx}",
    "test/fixtures/data/createFixtures.js",
    "test/services/mocks/*.js",
    "test/support/jest/*.js",
  ],
  ignoreDependencies: [
    // Node built-ins by name, which iconv-lite needs as packages on Hermes.
    "buffer",
    "string_decoder",
    // knip assumes that every Expo app has over-the-air updates.
    "expo-updates",
  ],
  // Both come with expo and jest-expo, at the versions that those need.
  ignoreUnresolved: ["babel-preset-expo", "babel-jest"],
};
