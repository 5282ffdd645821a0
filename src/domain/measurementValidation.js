import Big from "big.js";

import { calculatePieceArea } from "./quantity";
import { getDimensionKeys } from "./shapes";

export const MAX_DIMENSION_CM = 100000;
export const MAX_PIECE_COUNT = 9999;
export const MAX_OPENING_COUNT = 20;

export function getOpeningField(index, part) {
  return `openings.${index}.${part}`;
}

function validateDimension(value) {
  if (value === undefined) return "required";
  return Big(value).gt(0) && Big(value).lte(MAX_DIMENSION_CM) ? null : "dimensionRange";
}

function validateCount(value) {
  if (value === undefined) return "required";
  return Number.isInteger(value) && value >= 1 && value <= MAX_PIECE_COUNT ? null : "countRange";
}

function validateDepth({ shape, dimensions }) {
  const { a, b, c, d } = dimensions;
  const legs = shape === "U" ? [a, b, c] : [a, b];
  if (legs.some((leg) => Big(d).gte(leg))) return "depthTooLarge";
  return shape === "U" && Big(d).times(2).gt(b) ? "legsOverlap" : null;
}

function listFieldErrors(measurement) {
  const { shape, dimensions, hasHeight, unit, openings, pieceCount } = measurement;
  // Openings are cut from the area, so they need the depth even when the run is chosen.
  const isDepthOptional = unit === "m" && openings.length === 0;
  const keys = getDimensionKeys(shape, hasHeight).filter((key) => key !== "d" || dimensions.d || !isDepthOptional);
  return [
    ...keys.map((key) => [key, validateDimension(dimensions[key])]),
    ["pieceCount", validateCount(pieceCount)],
    ...openings.flatMap(({ width, height, count }, index) => [
      [getOpeningField(index, "width"), validateDimension(width)],
      [getOpeningField(index, "height"), validateDimension(height)],
      [getOpeningField(index, "count"), validateCount(count)],
    ]),
  ].filter(([, errorCode]) => errorCode !== null);
}

/**
 * Returns a map from field to error code, in input order; it is empty for a valid measurement.
 * `measurement` is `{ shape, dimensions, hasHeight, unit, openings, pieceCount }`, where a missing value is undefined.
 */
export function validateMeasurement(measurement) {
  const fieldErrors = listFieldErrors(measurement);
  if (fieldErrors.length > 0) return Object.fromEntries(fieldErrors);

  const depthError = measurement.dimensions.d ? validateDepth(measurement) : null;
  if (depthError) return { d: depthError };

  const openingCount = measurement.openings.length;
  const hasAreaLeft = openingCount === 0 || calculatePieceArea(measurement).gt(0);
  return hasAreaLeft ? {} : { [getOpeningField(openingCount - 1, "width")]: "openingsTooLarge" };
}
