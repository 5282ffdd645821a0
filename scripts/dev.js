// Starts one Metro server for the development build (index.js) and the browser preview (dev/index.js).
const { spawn } = require("node:child_process");
const { setTimeout: sleep } = require("node:timers/promises");

const port = process.env.PORT ?? "8081";
const previewUrl = `http://localhost:${port}/preview.html`;

async function printPreviewAddress() {
  while (
    !(await fetch(previewUrl).then(
      (response) => response.ok,
      () => false,
    ))
  )
    await sleep(500);
  console.log(`\nBrowser preview:  ${previewUrl}\nWith sample data: ${previewUrl}?data=sample\n`);
}

const hasDisplay = process.platform !== "linux" || process.env.DISPLAY || process.env.WAYLAND_DISPLAY;
const expo = spawn(
  process.execPath,
  [require.resolve("expo/bin/cli"), "start", "--dev-client", "--port", port, ...process.argv.slice(2)],
  {
    stdio: "inherit",
    env: {
      APP_VARIANT: "development",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      // Not the default public/, whose files Expo would copy into native exports.
      EXPO_PUBLIC_FOLDER: "dev/public",
      ...(!hasDisplay && { EXPO_UNSTABLE_HEADLESS: "1" }),
      ...process.env,
    },
  },
);

expo.on("exit", (exitCode) => process.exit(exitCode ?? 0));
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill(signal));
printPreviewAddress();
