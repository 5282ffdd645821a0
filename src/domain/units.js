export const UNITS = ["m", "m2", "piece", "hour", "set", "kg", "litre", "sheet", "day"];

const THREE_DECIMAL_UNITS = ["m", "m2", "kg"];
const TIME_UNITS = ["hour", "day"];

/** Measured units always show three decimals (9.000 m²); counted units show only the decimals they have (6 hours). */
export function hasFixedDecimals(unit) {
  return THREE_DECIMAL_UNITS.includes(unit);
}

export function isTimeUnit(unit) {
  return TIME_UNITS.includes(unit);
}
