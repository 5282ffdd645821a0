import { createFakeImagePicker } from "../fakes/imagePicker";
import { pickBrowserFile } from "./browserPickers";

/** Draws an image on a canvas with `draw(context)`, and returns its JPEG or PNG bytes. */
async function encodeDrawing({ width, height, format }, draw) {
  const canvas = new OffscreenCanvas(width, height);
  draw(canvas.getContext("2d"));
  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: 0.85 });
  return new Uint8Array(await blob.arrayBuffer());
}

function createImageBytes({ width = 1200, height = 900, color = "#808080", format = "jpeg" }) {
  return encodeDrawing({ width, height, format }, (context) => {
    context.fillStyle = color;
    context.fillRect(0, 0, width, height);
  });
}

/** The images service. With no image queued, both the camera and the gallery open the browser's file dialog. */
export function createBrowserImages(files) {
  async function importImage(uri, { path, maxSize, format }) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, maxSize / Math.max(bitmap.width, bitmap.height));
    const size = { width: Math.round(bitmap.width * scale), height: Math.round(bitmap.height * scale) };
    const bytes = await encodeDrawing({ ...size, format }, (context) =>
      context.drawImage(bitmap, 0, 0, size.width, size.height),
    );
    await files.writeBytes(path, bytes);
    return size;
  }

  return { ...createFakeImagePicker(files, createImageBytes, () => pickBrowserFile("image/*")), importImage };
}
