import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { assertFreeSpace, prepareFile, runWrite } from "./locations";

const JPEG_QUALITY = 0.85;
// At quality 1 the picker copies the original, which importImage then compresses once.
const PICKER_OPTIONS = { mediaTypes: ["images"], quality: 1, exif: false };

function toPickResult({ canceled, assets }) {
  return canceled ? { status: "cancelled" } : { status: "picked", uri: assets[0].uri };
}

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: "denied" };
  try {
    return toPickResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // Before Android 10 the picker asks for the storage permission too.
    if (error.code === "ERR_USER_REJECTED_PERMISSIONS") return { status: "denied" };
    throw error;
  }
}

/** The system's photo picker needs no permission. */
async function pickImage() {
  return toPickResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
}

/** Returns the URI of a photo that was taken while Android had killed the app, or null. */
async function getPendingPhoto() {
  const result = await ImagePicker.getPendingResultAsync();
  return result?.assets?.[0]?.uri ?? null;
}

async function renderWithinSize(context, maxSize) {
  // The upright size is known only after decoding.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) <= maxSize) return original;
  original.release();
  const scale = maxSize / Math.max(width, height);
  const scaleLength = (length) => Math.max(1, Math.round(length * scale));
  return context.resize({ width: scaleLength(width), height: scaleLength(height) }).renderAsync();
}

/** Writes the image at `uri` to `path`: upright, at most `maxSize` pixels long, and re-encoded without metadata. */
async function importImage(uri, { path, maxSize, format }) {
  // On Android the encoder reports no error when the disk fills, and leaves a truncated file.
  assertFreeSpace();
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    image = await renderWithinSize(context, maxSize);
    const saveOptions = { format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG, compress: JPEG_QUALITY };
    const saved = await runWrite(() => image.saveAsync(saveOptions));
    await new File(saved.uri).move(prepareFile(path), { overwrite: true });
    return { width: saved.width, height: saved.height };
  } finally {
    // A decoded 48 MP photo takes about 192 MB, which must not wait for garbage collection.
    image?.release();
    context.release();
  }
}

/** Deletes the picker's copy in the cache, which still has the photo's location data. */
async function discardPickedImage(uri) {
  // Any other URI would be the user's original.
  if (!uri.startsWith("file:")) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const images = { takePhoto, pickImage, getPendingPhoto, importImage, discardPickedImage };
