import Big from "big.js";

import { roundQuantity, sumDecimals } from "./decimal";
import { getRunSegmentKeys, hasRunHeight, isRunShape, resolveShapeUnit } from "./shapes";

const PI = new Big("3.14159265358979323846264338328");
const METRES_PER_CM = "0.01";
const SQUARE_METRES_PER_SQUARE_CM = "0.0001";

// Each formula takes the dimensions of one piece in cm, and returns cm² or cm. Without its depth, an L or a U is a line.
const AREA_FORMULAS = {
  rectangle: ({ a, b }) => Big(a).times(b),
  triangle: ({ a, h }) => Big(a).times(h).times("0.5"),
  trapezoid: ({ a, b, h }) => Big(a).plus(b).times("0.5").times(h),
  circle: ({ a }) => PI.times(a).times(a).times("0.25"),
  L: ({ a, b, d }) => (d ? Big(a).plus(b).minus(d).times(d) : null),
  U: ({ a, b, c, d }) => (d ? Big(a).plus(b).plus(c).minus(Big(d).times(2)).times(d) : null),
};

// The dimensions of a triangle or a trapezoid do not determine its slanted sides, so neither has an edge length.
const EDGE_FORMULAS = {
  rectangle: ({ a, b }) => Big(a).plus(b).times(2),
  circle: ({ a }) => PI.times(a),
  L: ({ a, b, d }) => (d ? Big(a).plus(b).times(2) : null),
  U: ({ a, b, c, d }) => (d ? Big(a).plus(b).plus(c).minus(d).times(2) : null),
};

function calculateRun({ shape, dimensions }) {
  return isRunShape(shape) ? sumDecimals(getRunSegmentKeys(shape).map((key) => dimensions[key])) : null;
}

function calculateEdge(measurement) {
  const { shape, dimensions } = measurement;
  if (shape === "perimeter") return calculateRun(measurement);
  if (hasRunHeight(measurement)) return calculateRun(measurement).plus(dimensions.h).times(2);
  return EDGE_FORMULAS[shape]?.(dimensions) ?? null;
}

/** Returns the area of one piece less its openings, in cm², or null if the shape has no area. */
export function calculatePieceArea(measurement) {
  const { shape, dimensions, openings = [] } = measurement;
  const grossArea = hasRunHeight(measurement)
    ? calculateRun(measurement).times(dimensions.h)
    : AREA_FORMULAS[shape]?.(dimensions);
  const openingAreas = openings.map(({ width, height, count }) => Big(width).times(height).times(count));
  return grossArea?.minus(sumDecimals(openingAreas)) ?? null;
}

/** Like `calculateQuantities`, unrounded, so that a kit's factor is applied before the only rounding. */
export function calculateExactQuantities(measurement) {
  const pieces = Big(measurement.pieceCount ?? 1);
  return {
    area: calculatePieceArea(measurement)?.times(SQUARE_METRES_PER_SQUARE_CM).times(pieces) ?? null,
    edge: calculateEdge(measurement)?.times(METRES_PER_CM).times(pieces) ?? null,
    run: calculateRun(measurement)?.times(METRES_PER_CM).times(pieces) ?? null,
    pieces,
  };
}

/**
 * Returns `{ area, edge, run, pieces }` for all pieces, in m² and m. A quantity that the shape does not define is null.
 * `measurement` is `{ shape, dimensions: { a, b, c, d, h }, openings: [{ width, height, count }], pieceCount }`, in cm.
 */
export function calculateQuantities(measurement) {
  const entries = Object.entries(calculateExactQuantities(measurement));
  return Object.fromEntries(entries.map(([basis, value]) => [basis, value && roundQuantity(value)]));
}

/** Returns "area" or "run": the quantity that the measurement's `unit` selects. */
export function getPrimaryBasis(measurement) {
  const { shape, unit } = measurement;
  return resolveShapeUnit({ shape, unit, hasHeight: hasRunHeight(measurement) }) === "m2" ? "area" : "run";
}

/** Returns the measurement's own quantity. `unit` matters only for a shape that has both an area and a run. */
export function calculateQuantity(measurement) {
  return calculateQuantities(measurement)[getPrimaryBasis(measurement)];
}

/** Returns `[{ unit, quantity }]`, the sum of the measurements' stored quantities for each unit in use. */
export function sumQuantitiesByUnit(measurements) {
  return ["m2", "m"].flatMap((unit) => {
    const quantities = measurements.filter((measurement) => measurement.unit === unit).map(({ quantity }) => quantity);
    return quantities.length > 0 ? [{ unit, quantity: sumDecimals(quantities) }] : [];
  });
}
