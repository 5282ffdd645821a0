// Positions are stored relative to the photo (0 to 1) and laid out in scene units, in which a photo is about as
// many units wide as a phone is points. A "shape" is an annotation with `bounds`: the rectangle of its pill and
// caption, relative to the centre of the pill.
//
// A worklet captures the functions that it calls when it is defined, so each is declared before its callers.

export const SCENE_BOX = { width: 390, height: 520 };
export const SCENE_MARGIN = 4;
const END_POINT_CLEARANCE = 10;

export function clamp(value, min, max) {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function getDistance(first, second) {
  "worklet";
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the largest scale at which `size` fits inside `box`. */
export function getFitScale(size, box) {
  "worklet";
  return Math.min(box.width / size.width, box.height / size.height);
}

/** Returns the size of `photo` in scene units. It depends on the aspect ratio only. */
export function getSceneSize(photo) {
  const scale = getFitScale(photo, SCENE_BOX);
  return { width: photo.width * scale, height: photo.height * scale };
}

export function getRelativePoint(point, scene) {
  "worklet";
  return { x: clamp(point.x / scene.width, 0, 1), y: clamp(point.y / scene.height, 0, 1) };
}

export function getLinePoints(annotation, scene) {
  "worklet";
  return {
    start: { x: annotation.x * scene.width, y: annotation.y * scene.height },
    end: { x: annotation.endX * scene.width, y: annotation.endY * scene.height },
  };
}

function clampPillCenter(center, bounds, scene) {
  "worklet";
  return {
    x: clamp(center.x, SCENE_MARGIN - bounds.x, scene.width - SCENE_MARGIN - bounds.x - bounds.width),
    y: clamp(center.y, SCENE_MARGIN - bounds.y, scene.height - SCENE_MARGIN - bounds.y - bounds.height),
  };
}

// The pill sits on the middle of the line. If it would cover the end points, it sits beside the line instead.
function getLinePillCenter(shape, scene) {
  "worklet";
  const { bounds } = shape;
  const { start, end } = getLinePoints(shape, scene);
  const middle = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  const halfWidth = Math.abs(end.x - start.x) / 2;
  const halfHeight = Math.abs(end.y - start.y) / 2;
  const horizontalExtent = bounds.width / 2 + END_POINT_CLEARANCE;
  const lowerExtent = bounds.y + bounds.height + END_POINT_CLEARANCE;
  if (halfWidth >= horizontalExtent || halfHeight >= lowerExtent) return middle;

  if (halfWidth < halfHeight) {
    const direction = middle.x < scene.width / 2 ? 1 : -1;
    return { x: middle.x + direction * (halfWidth + horizontalExtent), y: middle.y };
  }
  const yAbove = middle.y - halfHeight - lowerExtent;
  const yBelow = middle.y + halfHeight + END_POINT_CLEARANCE - bounds.y;
  return { x: middle.x, y: yAbove + bounds.y >= SCENE_MARGIN ? yAbove : yBelow };
}

/** Returns where the pill of `shape` is drawn. It is always wholly inside the photo, whatever its text becomes. */
export function getPillCenter(shape, scene) {
  "worklet";
  const center =
    shape.kind === "label" ? { x: shape.x * scene.width, y: shape.y * scene.height } : getLinePillCenter(shape, scene);
  return clampPillCenter(center, shape.bounds, scene);
}

export function getPillRect(shape, scene) {
  "worklet";
  const center = getPillCenter(shape, scene);
  return { ...shape.bounds, x: center.x + shape.bounds.x, y: center.y + shape.bounds.y };
}

function translatePoint(point, offset) {
  "worklet";
  return { x: point.x + offset.x, y: point.y + offset.y };
}

// Limits `offset` so that both end points stay inside the photo and the line keeps its length and angle.
function clampLineOffset({ start, end }, offset, scene) {
  "worklet";
  return {
    x: clamp(offset.x, -Math.min(start.x, end.x), scene.width - Math.max(start.x, end.x)),
    y: clamp(offset.y, -Math.min(start.y, end.y), scene.height - Math.max(start.y, end.y)),
  };
}

/** Returns the relative position of `shape` after its `part` ("pill", "line", "start" or "end") moves by `offset`. */
export function moveShape(shape, part, offset, scene) {
  "worklet";
  if (shape.kind === "label") {
    const center = translatePoint(getPillCenter(shape, scene), offset);
    return getRelativePoint(clampPillCenter(center, shape.bounds, scene), scene);
  }
  const line = getLinePoints(shape, scene);
  const lineOffset = part === "start" || part === "end" ? offset : clampLineOffset(line, offset, scene);
  const start = part === "end" ? shape : getRelativePoint(translatePoint(line.start, lineOffset), scene);
  const end =
    part === "start" ? { x: shape.endX, y: shape.endY } : getRelativePoint(translatePoint(line.end, lineOffset), scene);
  return { x: start.x, y: start.y, endX: end.x, endY: end.y };
}
