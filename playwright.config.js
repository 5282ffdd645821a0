const { defineConfig } = require("@playwright/test");
const { findChromium } = require("./e2e/support/findChromium");

const STATIC_PORT = process.env.E2E_PORT ?? "8790";
const STATIC_URL = `http://127.0.0.1:${STATIC_PORT}/`;

// PREVIEW_URL names the preview page of a running `npm run dev`, which saves the export.
const previewUrl = process.env.PREVIEW_URL;

module.exports = defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: previewUrl ? 1 : "75%",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: previewUrl ?? STATIC_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: "Europe/Istanbul",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    // Skia needs WebGL, which a machine without a GPU gets from SwiftShader.
    launchOptions: { executablePath: findChromium(), args: ["--enable-unsafe-swiftshader"] },
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.js" },
    { name: "bench", testMatch: "*.bench.js" },
    {
      name: "screenshots",
      testMatch: "captureScenes.js",
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
  webServer: previewUrl
    ? undefined
    : { command: "node scripts/servePreview.js", url: STATIC_URL, env: { PORT: STATIC_PORT }, timeout: 900_000 },
});
