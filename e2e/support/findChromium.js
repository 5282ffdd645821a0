const { existsSync } = require("node:fs");
const path = require("node:path");

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];
const APPLICATION_PATHS = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const commandPaths = COMMAND_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? [...commandPaths, ...APPLICATION_PATHS].find(existsSync);
  if (!executablePath) throw new Error("Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.");
  return executablePath;
}

module.exports = { findChromium };
