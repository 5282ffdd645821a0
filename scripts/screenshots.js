// Captures the scenes of e2e/scenes. docs/testing.md describes the options.
const { spawnSync } = require("node:child_process");
const path = require("node:path");
const { parseArgs } = require("node:util");

const { values } = parseArgs({
  options: {
    area: { type: "string" },
    scene: { type: "string", default: "." },
    variant: { type: "string", default: "." },
    output: { type: "string", default: "screenshots" },
    scale: { type: "string", default: "1" },
    workers: { type: "string" },
  },
});

const outputDirectory = path.resolve(values.output);
const { status } = spawnSync(
  process.execPath,
  [
    require.resolve("@playwright/test/cli"),
    "test",
    "--project=screenshots",
    `--output=${path.join(outputDirectory, "failures")}`,
    ...(values.workers ? [`--workers=${values.workers}`] : []),
  ],
  {
    stdio: "inherit",
    env: {
      ...process.env,
      SCENE_AREA: values.area,
      SCENE_PATTERN: values.scene,
      SCREENSHOT_VARIANT_PATTERN: values.variant,
      SCREENSHOT_DIRECTORY: outputDirectory,
      SCREENSHOT_SCALE: values.scale,
    },
  },
);
process.exit(status ?? 1);
