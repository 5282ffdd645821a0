import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Skia } from "@shopify/react-native-skia";

export const VALUE_FONT = "Inter Bold";
export const CAPTION_FONT = "Inter Medium";

const FONT_ASSETS = { [VALUE_FONT]: Inter_700Bold, [CAPTION_FONT]: Inter_500Medium };

let fontsPromise = null;

async function createFontProvider(files) {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [family, asset] of Object.entries(FONT_ASSETS)) {
    const data = Skia.Data.fromBase64(await files.readAssetBase64(asset));
    provider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(data), family);
  }
  return provider;
}

/** Resolves to the font provider for annotations. It is loaded once, or again after a failure. */
export function loadAnnotationFonts(files) {
  fontsPromise ??= createFontProvider(files).catch((error) => {
    fontsPromise = null;
    throw error;
  });
  return fontsPromise;
}
