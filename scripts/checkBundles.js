// Exports the Android and iOS bundles, and fails if one has dev code, is too large, or ships an unused font.
const { execFileSync } = require("node:child_process");
const { readFileSync, statSync } = require("node:fs");
const path = require("node:path");

const PLATFORMS = ["android", "ios"];
const OUTPUT_DIRECTORY = "dist";
const MAX_BYTECODE_BYTES = 7_000_000;
const DEV_SOURCE_PATTERN =
  /^\/(dev|test|e2e|bench|scripts)\/|\/node_modules\/(sql\.js|react-native-web|canvaskit-wasm)\//;
const FONT_NAME_PATTERN = /^(Ionicons|Inter_\d{3}[A-Za-z]+)$/;
// Ionicons, and the weights of src/theme/fontAssets.js.
const MAX_FONT_COUNT = 6;

const resolveOutput = (fileName) => path.join(OUTPUT_DIRECTORY, fileName);
const readJson = (fileName) => JSON.parse(readFileSync(resolveOutput(fileName), "utf8"));

function exportBundles() {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export",
      ...platformArguments,
      "--source-maps",
      "--dump-assetmap",
      "--output-dir",
      OUTPUT_DIRECTORY,
    ],
    { stdio: ["ignore", "ignore", "inherit"], env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
  );
}

function findBundleProblems(platform) {
  const { bundle } = readJson("metadata.json").fileMetadata[platform];
  const { size } = statSync(resolveOutput(bundle));
  const { sources } = readJson(`${bundle}.map`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`);

  const problems = sources.filter((source) => DEV_SOURCE_PATTERN.test(source)).map((source) => `dev code: ${source}`);
  // Guards the pattern above against a change in how the source map writes paths.
  if (!sources.includes("/App.jsx")) problems.push("the source map does not list /App.jsx");
  if (size > MAX_BYTECODE_BYTES) problems.push(`${size} bytes of bytecode exceed ${MAX_BYTECODE_BYTES}`);
  return problems.map((problem) => `${platform}: ${problem}`);
}

function findFontProblems() {
  const fonts = Object.values(readJson("assetmap.json")).filter(({ type }) => ["ttf", "otf"].includes(type));
  const names = [...new Set(fonts.map(({ name }) => name))];
  console.log(`fonts: ${names.join(", ")}`);
  const isExpected = names.length <= MAX_FONT_COUNT && names.every((name) => FONT_NAME_PATTERN.test(name));
  return isExpected ? [] : ["unused fonts are bundled: import a font or an icon set by its own path"];
}

exportBundles();
const problems = [...PLATFORMS.flatMap(findBundleProblems), ...findFontProblems()];
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
