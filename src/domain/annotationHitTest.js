import { clamp, getDistance, getLinePoints, getPillRect } from "./annotationGeometry";

function isInsideRect(point, rect, minSize) {
  "worklet";
  return (
    Math.abs(point.x - rect.x - rect.width / 2) <= Math.max(rect.width, minSize) / 2 &&
    Math.abs(point.y - rect.y - rect.height / 2) <= Math.max(rect.height, minSize) / 2
  );
}

function getDistanceToLine(point, { start, end }) {
  "worklet";
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return getDistance(point, start);
  const fraction = clamp(((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength, 0, 1);
  return getDistance(point, { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY });
}

function findPill(shapes, point, scene, minSize) {
  "worklet";
  const shape = shapes.find((candidate) => isInsideRect(point, getPillRect(candidate, scene), minSize));
  return shape ? { shape, part: "pill" } : null;
}

function findNearestEndPoint(lines, point, scene, maxDistance) {
  "worklet";
  let hit = null;
  let nearestDistance = maxDistance;
  for (const shape of lines) {
    const points = getLinePoints(shape, scene);
    for (const part of ["start", "end"]) {
      const distance = getDistance(point, points[part]);
      if (distance < nearestDistance) {
        hit = { shape, part };
        nearestDistance = distance;
      }
    }
  }
  return hit;
}

function findLine(lines, point, scene, maxDistance) {
  "worklet";
  const shape = lines.find((line) => getDistanceToLine(point, getLinePoints(line, scene)) <= maxDistance);
  return shape ? { shape, part: "line" } : null;
}

/**
 * Returns `{ shape, part }` for the topmost of `shapes` at `point`, or null.
 * `targetSize` is the smallest touch target. All lengths are in scene units.
 */
export function findShapeAtPoint(shapes, point, scene, targetSize) {
  "worklet";
  const topmostFirst = shapes.slice().reverse();
  const lines = topmostFirst.filter((shape) => shape.kind === "dimension");
  return (
    findPill(topmostFirst, point, scene, 0) ??
    findNearestEndPoint(lines, point, scene, targetSize / 2) ??
    findPill(topmostFirst, point, scene, targetSize) ??
    findLine(lines, point, scene, targetSize / 4)
  );
}
