import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { createFakeImagePicker } from "../../../dev/fakes/imagePicker";

function encodeDrawing({ width, height, format }, draw) {
  const canvasKit = globalThis.CanvasKit;
  const surface = canvasKit.MakeSurface(width, height);
  draw(surface.getCanvas(), canvasKit);
  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes(canvasKit.ImageFormat[format.toUpperCase()], 85);
  snapshot.delete();
  surface.dispose();
  return new Uint8Array(bytes);
}

/** Returns the bytes of a JPEG or PNG filled with one colour. */
export function createImageBytes({ width = 400, height = 300, color = "#808080", format = "jpeg" } = {}) {
  return encodeDrawing({ width, height, format }, (canvas, canvasKit) =>
    canvas.clear(canvasKit.parseColorString(color)),
  );
}

/** The images service with a fake picker; importImage decodes, scales and encodes through CanvasKit. */
export function createNodeImages(files) {
  async function importImage(uri, { path, maxSize, format }) {
    const image = globalThis.CanvasKit.MakeImageFromEncoded(new Uint8Array(readFileSync(fileURLToPath(uri))));
    if (!image) throw new Error(`Cannot decode the image at uri ${uri}`);
    const scale = Math.min(1, maxSize / Math.max(image.width(), image.height()));
    const size = { width: Math.round(image.width() * scale), height: Math.round(image.height() * scale) };
    const bytes = encodeDrawing({ ...size, format }, (canvas) => {
      canvas.scale(scale, scale);
      canvas.drawImage(image, 0, 0);
    });
    image.delete();
    await files.writeBytes(path, bytes);
    return size;
  }

  return { ...createFakeImagePicker(files, createImageBytes), importImage };
}
