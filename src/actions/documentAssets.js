import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { getStoragePath } from "../domain/storagePaths";
import { readMediaDataUri } from "./mediaFiles";
import { createProgressTracker } from "./progressTracker";
import { renderAnnotatedPhoto } from "./renderPhoto";

// The app's own font files, so documents add nothing to the bundle. The PDF holds only the glyphs that it uses.
const FONT_ASSETS = [
  { weight: 400, asset: Inter_400Regular },
  { weight: 600, asset: Inter_600SemiBold },
  { weight: 700, asset: Inter_700Bold },
];

// About 300 dpi at the printed size, and small enough for ten photos to stay under 5 MB.
const PHOTO_OPTIONS = { maxSize: 1200, quality: 70 };

/** Returns the `{ fonts, pageMargins }` that every document is built with. */
export async function loadPrintEnvironment({ services: { files, printing } }) {
  const fonts = await Promise.all(
    FONT_ASSETS.map(async ({ weight, asset }) => ({ weight, base64: await files.readAssetBase64(asset) })),
  );
  return { fonts, pageMargins: printing.pageMargins };
}

/** Returns the data URI of a stored image, or null if `filePath` is null or its file is missing. */
export async function readImageUri(app, filePath) {
  const isAvailable = filePath !== null && (await app.services.files.exists(getStoragePath(filePath)));
  return isAvailable ? readMediaDataUri(app, filePath) : null;
}

/**
 * Renders `photos` with their annotations, one at a time to bound memory. Returns `[{ uri, bytes, width, height }]`.
 *
 * @param options `{ format, signal, onProgress }`; `format` is that of the labels, and progress is a percentage
 */
export async function renderDocumentPhotos(app, photos, { format, ...progressOptions }) {
  const progress = createProgressTracker(progressOptions);
  progress.setTotal(photos.length);
  if (photos.length > 0) progressOptions.onProgress?.(0);
  const renderedPhotos = [];
  for (const photo of photos) {
    const { base64, ...image } = await renderAnnotatedPhoto(app, photo.id, { ...PHOTO_OPTIONS, format });
    renderedPhotos.push({ ...image, uri: `data:image/jpeg;base64,${base64}` });
    await progress.advance(1);
  }
  return renderedPhotos;
}
