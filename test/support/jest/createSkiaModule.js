jest.mock("@shopify/react-native-skia/lib/module/Platform", () => ({
  Platform: { OS: "web", PixelRatio: 1, resolveAsset: (filePath) => filePath },
}));

/** Skia's own Jest mock, whose `Skia` object really draws through CanvasKit. */
export function createSkiaModule() {
  return require("@shopify/react-native-skia/lib/module/mock").Mock(globalThis.CanvasKit);
}
