import { Platform } from "react-native";

/** Declares a test only under the preset of `os`, so that the other preset reports nothing as skipped. */
const createPlatformTest = (os) => (title, run) => Platform.OS === os && test(title, run);

export const testOnAndroid = createPlatformTest("android");
export const testOnIos = createPlatformTest("ios");
