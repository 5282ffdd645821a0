const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const initCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

const DEFAULT_TIME_ZONE = "Europe/Istanbul";

// One instance serves every test file of a worker. `node --jitless` has no WebAssembly.
const canvasKitPromise = globalThis.WebAssembly && initCanvasKit();
const yogaPromise = globalThis.WebAssembly && import("yoga-layout");

// A test only sees a copy of process.env, so the time zone has to be changed from outside its sandbox.
function setTimeZone(timeZone = DEFAULT_TIME_ZONE) {
  process.env.TZ = timeZone;
}

module.exports = class TestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    setTimeZone();
    this.global.CanvasKit = await canvasKitPromise;
    this.global.Yoga = (await yogaPromise)?.default;
    this.global.setTimeZone = setTimeZone;
  }
};
