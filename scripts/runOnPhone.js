// Builds the development app and installs it on a connected phone: node scripts/runOnPhone.js android|ios
const { execFileSync } = require("node:child_process");

const [platform, ...runArguments] = process.argv.slice(2);

function runExpo(...args) {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    stdio: "inherit",
    env: { ...process.env, APP_VARIANT: "development", EXPO_NO_TELEMETRY: "1" },
  });
}

// The native project is regenerated, since it may be left from a release build, which cannot reach Metro.
runExpo("prebuild", "--clean", "--platform", platform);
runExpo(`run:${platform}`, "--device", "--no-bundler", ...runArguments);
console.log("\nThe development build is installed. Start `npm run dev` and open it on the phone.");
