// Exports the browser preview as static files and serves them on PORT, for Playwright.
const { execFileSync } = require("node:child_process");
const { createServer } = require("node:http");
const path = require("node:path");
const serveFiles = require("serve-handler");

const previewRoot = path.join(__dirname, "..", "dev");
const outputDirectory = path.join(previewRoot, "dist");
// The pages in dev/public are for the dev server; the export uses Expo's own page.
const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_PUBLIC_FOLDER: "none" };

execFileSync(
  process.execPath,
  [require.resolve("expo/bin/cli"), "export", "--platform", "web", "--no-minify", "--output-dir", outputDirectory],
  { cwd: previewRoot, stdio: "inherit", env },
);

function handleRequest(request, response) {
  // The export has no icon, and Chromium logs a 404 as a console error.
  if (request.url === "/favicon.ico") response.writeHead(204).end();
  else serveFiles(request, response, { public: outputDirectory, etag: true });
}

createServer(handleRequest).listen(Number(process.env.PORT), "127.0.0.1");
