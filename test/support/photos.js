import { addPhotoFromSource } from "../../src/actions/photos";
import { replacePhotoAnnotations } from "../../src/db/photoAnnotations";
import { createAnnotation } from "../../src/domain/photoAnnotations";

/**
 * Imports `image` (see images.queueImage) into the job and returns the photo's id. Each of `annotations` has a
 * position and any other fields, such as `{ x: 0.5, y: 0.5, text: "Front" }`.
 */
export async function createTestPhoto(app, jobId, { image = { width: 600, height: 800 }, annotations = [] } = {}) {
  app.services.images.queueImage(image);
  const { photoId } = await addPhotoFromSource(app, "gallery", { jobId });
  const rows = annotations.map((fields) => ({ ...createAnnotation(app.db.createId(), fields, []), ...fields }));
  await replacePhotoAnnotations(app.db, photoId, rows);
  return photoId;
}

/** Decodes `bytes` and returns `{ width, height, getPixel(x, y) }`, where a pixel is `[red, green, blue]`. */
export function decodeImage(bytes) {
  const canvasKit = globalThis.CanvasKit;
  const image = canvasKit.MakeImageFromEncoded(bytes);
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, {
    ...size,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Unpremul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  });
  image.delete();
  return {
    ...size,
    getPixel(x, y) {
      const offset = (Math.round(y) * size.width + Math.round(x)) * 4;
      return [pixels[offset], pixels[offset + 1], pixels[offset + 2]];
    },
  };
}
