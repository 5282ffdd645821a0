import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";

jest.mock("@shopify/react-native-skia/lib/module/Platform", () => ({
  Platform: { OS: "web", PixelRatio: 1, resolveAsset: (filePath) => filePath },
}));

/** Skia's own Jest mock, whose `Skia` object really draws through CanvasKit, able to read file URIs. */
export function createSkiaModule() {
  const mock = require("@shopify/react-native-skia/lib/module/mock").Mock(globalThis.CanvasKit);
  const { Skia } = mock;
  Skia.Data.fromURI = async (uri) => {
    const content = await readFile(uri.startsWith("file:") ? fileURLToPath(uri) : uri);
    return Skia.Data.fromBytes(new Uint8Array(content));
  };
  return mock;
}
