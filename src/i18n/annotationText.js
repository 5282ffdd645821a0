import { describeDimensions, formatDimension, getMeasurementTitle } from "./measurementText";

/**
 * Returns `{ text, lengthCm, caption }` of `annotation`, with the current values of its linked `measurement`.
 * `lengthCm` is null if the measurement no longer has the linked dimension.
 */
export function resolveAnnotationContent(annotation, measurement, format) {
  const { kind, text, lengthCm, caption, dimensionKey } = annotation;
  if (!measurement) return { text, lengthCm, caption };
  if (kind === "dimension") return { text, lengthCm: measurement.dimensions[dimensionKey] || null, caption };
  const quantity = format.formatQuantity(measurement.quantity, measurement.unit);
  return {
    text: describeDimensions(measurement, format),
    lengthCm,
    caption: `${getMeasurementTitle(measurement, format)} · ${quantity}`,
  };
}

/** Returns `{ value, caption }`: the text in the pill of `annotation`, and under it. */
export function getAnnotationText(annotation, measurements, format) {
  const measurement = measurements.find(({ id }) => id === annotation.measurementId);
  const { text, lengthCm, caption } = resolveAnnotationContent(annotation, measurement, format);
  const value = lengthCm === null ? text : formatDimension(lengthCm, format);
  return { value: value || "?", caption };
}
