export const SHAPES = ["length", "rectangle", "perimeter", "triangle", "trapezoid", "circle", "L", "U"];

export const DEFAULT_SHAPE = "rectangle";

const DIMENSION_KEYS = {
  length: ["a"],
  rectangle: ["a", "b"],
  perimeter: ["a", "b"],
  triangle: ["a", "h"],
  trapezoid: ["a", "b", "h"],
  circle: ["a"],
  L: ["a", "b", "d"],
  U: ["a", "b", "c", "d"],
};

const RUN_SEGMENT_KEYS = {
  length: ["a"],
  perimeter: ["a", "b", "a", "b"],
  L: ["a", "b"],
  U: ["a", "b", "c"],
};

/** Returns the keys of the dimensions that add up to the shape's run, in order, or [] if it has no run. */
export function getRunSegmentKeys(shape) {
  return RUN_SEGMENT_KEYS[shape] ?? [];
}

export function isRunShape(shape) {
  return getRunSegmentKeys(shape).length > 0;
}

/** True for a height on a run. The `h` of a triangle or a trapezoid is part of the shape itself. */
export function hasRunHeight({ shape, dimensions }) {
  return isRunShape(shape) && Number(dimensions.h) > 0;
}

/** Returns the shape's dimension keys in input order. A height on a run replaces the depth of an L or a U. */
export function getDimensionKeys(shape, hasHeight = false) {
  const keys = DIMENSION_KEYS[shape];
  return hasHeight && isRunShape(shape) ? [...keys.filter((key) => key !== "d"), "h"] : keys;
}

/** Returns the units that the shape can be measured in. The first is the default. */
export function getShapeUnits(shape, hasHeight = false) {
  if (!isRunShape(shape)) return ["m2"];
  return hasHeight || DIMENSION_KEYS[shape].includes("d") ? ["m2", "m"] : ["m"];
}

/** Returns `unit` if the shape can be measured in it, and the shape's default unit otherwise. */
export function resolveShapeUnit({ shape, hasHeight, unit }) {
  const units = getShapeUnits(shape, hasHeight);
  return units.includes(unit) ? unit : units[0];
}
