// Each factory runs only when a test imports its module.
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@shopify/react-native-skia", () => require("./createSkiaModule").createSkiaModule());

jest.mock("expo-font", () => ({ isLoaded: () => true, loadAsync: async () => {}, useFonts: () => [true, null] }));

// Jest has no layout engine. With these sizes FlashList renders about 30 rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// react-native-draggable-flatlist still uses InteractionManager. Every other deprecation notice is printed.
jest.mock("react-native/Libraries/Utilities/warnOnce", () => {
  const warnOnce = jest.requireActual("react-native/Libraries/Utilities/warnOnce").default;
  return { __esModule: true, default: (key, text) => key !== "interaction-manager-deprecated" && warnOnce(key, text) };
});

// React Native's Animated then jumps to the final value, instead of rendering frames outside act().
require("react-native").Platform.constants.isDisableAnimations = true;
