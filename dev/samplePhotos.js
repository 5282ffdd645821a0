import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { importPhoto } from "../src/actions/photos";
import { replacePhotoAnnotations } from "../src/db/photoAnnotations";
import { createAnnotation } from "../src/domain/photoAnnotations";
import { TEMP_DIRECTORY } from "../src/domain/storagePaths";

const PIXELS_PER_UNIT = 4;

/** Returns drawing functions. A rectangle's `fill` is one colour, or `[topColor, bottomColor]` for a gradient. */
function createPainter(canvas) {
  const paint = Skia.Paint();

  function drawRect(x, y, width, height, fill) {
    const [topColor, bottomColor] = [fill].flat();
    paint.setColor(Skia.Color(topColor));
    canvas.drawRect({ x, y, width, height }, paint);
    if (!bottomColor) return;
    paint.setColor(Skia.Color(bottomColor));
    for (let row = 0; row < height; row += 1) {
      paint.setAlphaf(row / height);
      canvas.drawRect({ x, y: y + row, width, height: 1 }, paint);
    }
  }

  function drawCircle(x, y, radius, color) {
    paint.setColor(Skia.Color(color));
    canvas.drawCircle(x, y, radius, paint);
  }

  return { drawRect, drawCircle };
}

function drawBalcony({ drawRect, drawCircle }) {
  drawRect(0, 0, 300, 348, ["#DDD3C3", "#C6BBA8"]);
  drawRect(0, 0, 300, 26, ["#A79D8C", "#DBD1C1"]);
  drawRect(0, 340, 300, 8, "#EEE9DF");
  drawRect(0, 348, 300, 52, ["#8C8070", "#A29583"]);
  for (let x = 25; x < 300; x += 50) drawRect(x, 348, 0.6, 52, "#7A6F61");
  drawRect(0, 372, 300, 0.6, "#7A6F61");

  drawRect(63, 77, 192, 246, "#00000022");
  drawRect(60, 74, 192, 246, "#F6F5F1");
  for (let index = 0; index < 3; index += 1) {
    const x = 67 + index * 61.5;
    drawRect(x, 81, 55, 232, ["#7FB2D9", "#DCEAF2"]);
    drawRect(x, 236 - index * 17, 26, 77 + index * 17, "#A5B9C8");
    drawRect(x + 26, 252 + index * 9, 29, 61 - index * 9, "#93A9BA");
    drawRect(x, 81, 55, 3, "#00000020");
  }
  drawRect(123.7, 186, 3, 22, "#A9ACB0");
  drawRect(54, 320, 204, 5, ["#FFFFFF", "#CFC9BE"]);

  drawCircle(274, 308, 15, "#6E9B5E");
  drawCircle(285, 322, 13, "#55844F");
  drawCircle(266, 325, 12, "#477546");
  drawRect(263, 334, 26, 28, ["#B9704A", "#95553A"]);
}

function drawKitchen({ drawRect, drawCircle }) {
  drawRect(0, 0, 400, 270, ["#EFEBE4", "#DAD4CA"]);
  drawRect(0, 270, 400, 30, ["#A9855F", "#C09A70"]);
  drawRect(30, 104, 340, 62, "#F8F8F5");
  for (let x = 30; x <= 370; x += 20) drawRect(x, 104, 0.5, 62, "#CFCDC6");
  for (let y = 104; y < 166; y += 15.5) drawRect(30, y, 340, 0.5, "#CFCDC6");
  for (let index = 0; index < 5; index += 1) {
    const x = 31 + index * 68;
    drawRect(x, 28, 66, 76, ["#FFFFFF", "#EDEBE6"]);
    drawRect(x, 175, 66, 87, ["#6F8A7D", "#587265"]);
    drawRect(x + 21, 184, 24, 2.5, "#D8C79F");
    drawCircle(x + 57, 94, 2, "#B9A87F");
  }
  drawRect(34, 262, 332, 9, "#33423B");
  drawRect(26, 166, 348, 8, ["#55565A", "#333437"]);
  drawRect(128, 136, 3, 30, "#9DA2A8");
  drawRect(128, 136, 18, 3, "#9DA2A8");
}

const SAMPLES = {
  balcony: { width: 300, height: 400, draw: drawBalcony },
  kitchen: { width: 400, height: 300, draw: drawKitchen },
};

/** Returns the JPEG bytes of the sample photo `name`: "balcony" or "kitchen". */
function drawSamplePhoto(name) {
  const { width, height, draw } = SAMPLES[name];
  const surface = Skia.Surface.Make(width * PIXELS_PER_UNIT, height * PIXELS_PER_UNIT);
  const canvas = surface.getCanvas();
  canvas.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  draw(createPainter(canvas));
  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, 90);
  snapshot.dispose();
  surface.dispose();
  return bytes;
}

/** Adds the sample photo `name` to the job and returns its id. Each of `annotationFields` has at least a position. */
export async function addSamplePhoto(app, jobId, name, annotationFields = []) {
  const { files } = app.services;
  const path = `${TEMP_DIRECTORY}/sample-${name}.jpg`;
  await files.writeBytes(path, drawSamplePhoto(name));
  const photoId = await importPhoto(app, files.getUri(path), jobId);
  await files.remove(path);
  const annotations = [];
  for (const fields of annotationFields) {
    annotations.push({ ...createAnnotation(app.db.createId(), fields, annotations), ...fields });
  }
  await replacePhotoAnnotations(app.db, photoId, annotations);
  return photoId;
}

/** Adds two annotated photos to the job, the first with a label linked to `measurementId`. Returns their ids. */
export async function addSamplePhotos(app, { jobId, measurementId }) {
  return [
    await addSamplePhoto(app, jobId, "balcony", [
      { x: 0.2, y: 0.135, endX: 0.84, endY: 0.135, lengthCm: "360" },
      { x: 0.13, y: 0.185, endX: 0.13, endY: 0.8, lengthCm: "250" },
      { x: 0.52, y: 0.56, measurementId },
    ]),
    await addSamplePhoto(app, jobId, "kitchen", [
      { x: 0.065, y: 0.5, endX: 0.935, endY: 0.5, lengthCm: "300" },
      { x: 0.84, y: 0.58, endX: 0.84, endY: 0.9, lengthCm: "88" },
    ]),
  ];
}
