import { Skia, StrokeCap } from "@shopify/react-native-skia";
import { getLinePoints, getPillCenter } from "../domain/annotationGeometry";
import { photoColors } from "../theme/photoColors";

// All sizes are in scene units. The two translucent strokes are the glow under the line.
const LINE_STROKES = [
  { width: 11, alpha: 0.14 },
  { width: 7, alpha: 0.24 },
  { width: 2.5, alpha: 1 },
];
const END_POINT_RADIUS = 5.5;
const END_POINT_OUTLINE = 1.75;
const SELECTION_OUTLINE = 2.5;
const SELECTION_RADIUS = 11.5;

function drawLine(canvas, paint, shape, scene) {
  "worklet";
  const { start, end } = getLinePoints(shape, scene);
  paint.setColor(Skia.Color(shape.color));
  for (const { width, alpha } of LINE_STROKES) {
    paint.setStrokeWidth(width);
    paint.setAlphaf(alpha);
    canvas.drawLine(start.x, start.y, end.x, end.y, paint);
  }
  for (const point of [start, end]) {
    paint.setColor(Skia.Color(photoColors.foreground));
    canvas.drawCircle(point.x, point.y, END_POINT_RADIUS + END_POINT_OUTLINE, paint);
    paint.setColor(Skia.Color(shape.color));
    canvas.drawCircle(point.x, point.y, END_POINT_RADIUS, paint);
  }
}

function drawSelectionOutline(canvas, paint, { x, y, width, height }) {
  "worklet";
  const rect = {
    x: x - SELECTION_OUTLINE,
    y: y - SELECTION_OUTLINE,
    width: width + 2 * SELECTION_OUTLINE,
    height: height + 2 * SELECTION_OUTLINE,
  };
  paint.setColor(Skia.Color(photoColors.foreground));
  canvas.drawRRect({ rect, rx: SELECTION_RADIUS, ry: SELECTION_RADIUS }, paint);
}

/**
 * Draws `shapes` in scene units, for the editor, the thumbnails and exported images alike. Pills are drawn over all
 * lines, so that no value is struck through. A line that is still being drawn has no `picture`.
 */
export function drawShapes(canvas, shapes, scene, selectedId) {
  "worklet";
  const paint = Skia.Paint();
  paint.setStrokeCap(StrokeCap.Round);
  for (const shape of shapes) {
    if (shape.kind === "dimension") drawLine(canvas, paint, shape, scene);
  }
  for (const shape of shapes) {
    if (!shape.picture) continue;
    const center = getPillCenter(shape, scene);
    canvas.save();
    canvas.translate(center.x, center.y);
    if (shape.id === selectedId) drawSelectionOutline(canvas, paint, shape.valueRect);
    canvas.drawPicture(shape.picture);
    canvas.restore();
  }
  paint.dispose();
}
