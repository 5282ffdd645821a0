import { isMinimumBilled } from "../domain/measurementLines";
import { getDimensionKeys, getRunSegmentKeys, hasRunHeight } from "../domain/shapes";

const DIMENSION_NAMES = {
  length: { a: "length" },
  rectangle: { a: "width", b: "rectangleHeight" },
  perimeter: { a: "length", b: "width" },
  triangle: { a: "base" },
  trapezoid: { a: "base", b: "top" },
  circle: { a: "diameter" },
  L: { a: "legA", b: "legB", d: "depth" },
  U: { a: "legA", b: "legB", c: "legC", d: "depth" },
};

export function getShapeName(shape, format) {
  return format.t(`shapes.${shape}`);
}

export function getDimensionName(shape, key, format) {
  return format.t(`dimensions.${DIMENSION_NAMES[shape][key] ?? "height"}`);
}

export function getMeasurementTitle({ label, shape }, format) {
  return label || getShapeName(shape, format);
}

/** Describes a shape template: "U shape with height · m²". */
export function describeTemplate({ shape, unit, hasHeight }, format) {
  const name = getShapeName(shape, format);
  return `${hasHeight ? format.t("templates.withHeight", { shape: name }) : name} · ${format.formatUnit(unit)}`;
}

// Dimensions are not grouped: "1.240 cm" reads as a decimal in one language and as thousands in the other.
export function formatDimension(value, format) {
  return format.t("measurement.centimetres", { value: format.formatInput(value) });
}

/** Returns `[{ key, name, text }]` for the dimensions that the measurement has, such as "a", "Width", "120 cm". */
export function listDimensions(measurement, format) {
  const { shape, dimensions } = measurement;
  return getDimensionKeys(shape, hasRunHeight(measurement))
    .filter((key) => dimensions[key])
    .map((key) => ({
      key,
      name: getDimensionName(shape, key, format),
      text: formatDimension(dimensions[key], format),
    }));
}

function describeOutline(measurement, format) {
  const { shape, dimensions } = measurement;
  const joinValues = (keys, separator) => keys.map((key) => format.formatInput(dimensions[key])).join(separator);
  if (shape === "circle") return `Ø ${joinValues(["a"])}`;
  if (shape === "trapezoid") return `${joinValues(["a", "b"], " / ")} × ${joinValues(["h"])}`;
  if (shape === "rectangle" || shape === "triangle") return joinValues(getDimensionKeys(shape), " × ");

  const legs = joinValues(getRunSegmentKeys(shape), " + ");
  const run = shape === "perimeter" ? `2 × (${joinValues(["a", "b"], " + ")})` : legs;
  const crossKey = ["h", "d"].find((key) => dimensions[key]);
  if (!crossKey) return run;
  // The area of an L or a U is not its run times its depth, so the depth is not written as a product.
  if (crossKey === "d") return format.t("measurement.runWithDepth", { run, depth: joinValues(["d"]) });
  return `${shape === "L" || shape === "U" ? `(${run})` : run} × ${joinValues(["h"])}`;
}

function describeOpening({ width, height, count }, format) {
  const size = format.t("measurement.centimetres", { value: [width, height].map(format.formatInput).join(" × ") });
  return count > 1 ? `${size} × ${count}` : size;
}

/** Describes one piece: "300 × 250 cm less 90 × 210 cm". */
export function describePiece(measurement, format) {
  const size = format.t("measurement.centimetres", { value: describeOutline(measurement, format) });
  const openings = (measurement.openings ?? []).map((opening) => describeOpening(opening, format)).join(", ");
  return openings ? format.t("measurement.lessOpenings", { size, openings }) : size;
}

/** Describes all pieces: "120 × 250 cm × 3". */
export function describeDimensions(measurement, format) {
  const piece = describePiece(measurement, format);
  if (measurement.pieceCount === 1) return piece;
  return `${measurement.openings?.length > 0 ? `(${piece})` : piece} × ${measurement.pieceCount}`;
}

/** Describes a quote line's `measurementSource`: "Front: 120 × 250 cm, 3 pieces". The note is not included. */
export function describeLineSource({ measurement }, format) {
  const { label, pieceCount } = measurement;
  const piece = describePiece(measurement, format);
  const size = pieceCount > 1 ? format.t("measurement.sizeWithPieces", { size: piece, pieceCount }) : piece;
  return label ? `${label}: ${size}` : size;
}

/** Returns "Measured 1.080 m², billed 1.200 m²" for a line that bills its item's minimum, and null otherwise. */
export function describeBilledMinimum(line, format) {
  if (!isMinimumBilled(line)) return null;
  return format.t("measurement.billedMinimum", {
    measured: format.formatQuantity(line.measurementSource.measuredQuantity, line.unit),
    billed: format.formatQuantity(line.quantity, line.unit),
  });
}
