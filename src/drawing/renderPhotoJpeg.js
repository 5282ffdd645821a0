import { FilterMode, ImageFormat, MipmapMode, Skia } from "@shopify/react-native-skia";
import { getFitScale, getSceneSize } from "../domain/annotationGeometry";
import { loadAnnotationFonts } from "./annotationFonts";
import { createShapeBuilder } from "./annotationShapes";
import { drawShapes } from "./drawShapes";
import { loadPhotoImage } from "./photoImage";

function drawPhoto(canvas, image, shapes, scene, size) {
  const sourceRect = { x: 0, y: 0, width: image.width(), height: image.height() };
  canvas.drawImageRectOptions(image, sourceRect, { x: 0, y: 0, ...size }, FilterMode.Linear, MipmapMode.Linear);
  canvas.scale(size.width / scene.width, size.height / scene.height);
  drawShapes(canvas, shapes, scene, null);
}

function encodeSurface(surface, quality) {
  const snapshot = surface.makeImageSnapshot();
  try {
    return {
      bytes: snapshot.encodeToBytes(ImageFormat.JPEG, quality),
      base64: snapshot.encodeToBase64(ImageFormat.JPEG, quality),
    };
  } finally {
    snapshot.dispose();
  }
}

/** Draws `annotations` over the image at `sourcePath`, and resolves to `{ bytes, base64, width, height }`. */
export async function renderPhotoJpeg(
  files,
  { photo, sourcePath, annotations, measurements, format, maxSize, quality },
) {
  const scene = getSceneSize(photo);
  const scale = Math.min(1, getFitScale(photo, { width: maxSize, height: maxSize }));
  const size = { width: Math.round(photo.width * scale), height: Math.round(photo.height * scale) };
  const fonts = await loadAnnotationFonts(files);
  const image = await loadPhotoImage(files, sourcePath);
  // A raster surface needs no GPU context, which belongs to the UI thread and is lost in the background.
  const surface = Skia.Surface.Make(size.width, size.height);
  let shapes = [];
  try {
    shapes = annotations.map(createShapeBuilder({ scene, fonts, measurements, format }));
    drawPhoto(surface.getCanvas(), image, shapes, scene, size);
    return { ...encodeSurface(surface, quality), ...size };
  } finally {
    new Set(shapes.map((shape) => shape.picture)).forEach((picture) => picture.dispose());
    surface?.dispose();
    image.dispose();
  }
}
