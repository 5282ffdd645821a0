import Big from "big.js";

import { roundQuantity } from "./decimal";
import { buildItemLine } from "./itemLine";
import { calculateExactQuantities } from "./quantity";

// In order of preference: an item priced per metre takes the run, or the edge length if the shape has no run.
const BASES_BY_UNIT = { m2: ["area"], m: ["run", "edge"], piece: ["pieces"] };

function toQuantityText(value) {
  return roundQuantity(value).toFixed();
}

function createMeasurementSnapshot({ shape, label, note, dimensions, openings, pieceCount, unit }) {
  return { shape, label, note, dimensions, openings, pieceCount, unit };
}

function getBasisQuantity(measurement, basis) {
  return basis === "fixed" ? Big(1) : (calculateExactQuantities(measurement)[basis] ?? null);
}

/** Returns `{ quantity, measurementSource }`, or null if the measurement does not define `basis`. */
function calculateLineQuantity(measurement, { basis, factor, minimumQuantity }) {
  const basisQuantity = getBasisQuantity(measurement, basis);
  if (basisQuantity === null) return null;
  const measuredQuantity = toQuantityText(basisQuantity.times(factor));
  const billedMinimum = Big(minimumQuantity ?? 0).times(basis === "fixed" ? 1 : measurement.pieceCount);
  return {
    quantity: billedMinimum.gt(measuredQuantity) ? toQuantityText(billedMinimum) : measuredQuantity,
    measurementSource: {
      measurement: createMeasurementSnapshot(measurement),
      basis,
      factor,
      minimumQuantity,
      measuredQuantity,
    },
  };
}

/** Returns the `measurementSource` of a typed quantity, which has no basis, so no factor or minimum applies to it. */
export function createTypedSource(measurement) {
  return {
    measurement: createMeasurementSnapshot(measurement),
    basis: null,
    factor: null,
    minimumQuantity: null,
    measuredQuantity: null,
  };
}

function createTypedQuantity(measurement, quantity) {
  return { quantity: toQuantityText(quantity), measurementSource: createTypedSource(measurement) };
}

function findUnitBasis(measurement, unit) {
  return BASES_BY_UNIT[unit]?.find((basis) => getBasisQuantity(measurement, basis) !== null) ?? null;
}

/** Returns the item units that need no typed quantity, with the measurement's own unit first. */
export function listMatchingUnits(measurement) {
  const units = new Set([measurement.unit, ...Object.keys(BASES_BY_UNIT)]);
  return [...units].filter((unit) => findUnitBasis(measurement, unit) !== null);
}

/** Turns a picked `{ priceItem }` or `{ kit }` into line rules, `[{ priceItem, basis, factor }]`, of active items. */
export function listLineRules(measurement, { priceItem, kit }) {
  if (kit) return kit.items.filter((item) => item.priceItem.active);
  return [{ priceItem, basis: findUnitBasis(measurement, priceItem.unit), factor: "1" }];
}

/** True if the measurement does not define the rule's basis, so that the user must type the quantity. */
export function isTypedQuantityRequired(measurement, { basis }) {
  return getBasisQuantity(measurement, basis) === null;
}

/** Returns `rules` with `quantities[i]` as the `typedQuantity` of `typedRules[i]`. A null quantity removes its rule. */
export function applyTypedQuantities(rules, typedRules, quantities) {
  return rules
    .map((rule) =>
      typedRules.includes(rule) ? { ...rule, typedQuantity: quantities[typedRules.indexOf(rule)] } : rule,
    )
    .filter((rule) => rule.typedQuantity !== null);
}

/** Builds one quote line for each rule. A rule whose basis the measurement lacks must carry a `typedQuantity`. */
export function buildMeasurementLines(measurement, rules, currency) {
  return rules.map(({ priceItem, basis, factor, typedQuantity }) => {
    const { quantity, measurementSource } = typedQuantity
      ? createTypedQuantity(measurement, typedQuantity)
      : calculateLineQuantity(measurement, { basis, factor, minimumQuantity: priceItem.minimumQuantity ?? null });
    return { ...buildItemLine(priceItem, { quantity, currency }), measurementId: measurement.id, measurementSource };
  });
}

/** True if the line bills its item's minimum, which is more than was measured. */
export function isMinimumBilled({ quantity, measurementSource: source }) {
  if (!source?.minimumQuantity) return false;
  return (
    Big(quantity).gt(source.measuredQuantity) && calculateLineQuantity(source.measurement, source).quantity === quantity
  );
}

function serializeMeasurement({ shape, label, note, dimensions, openings, pieceCount }) {
  return JSON.stringify([shape, label, note, Object.entries(dimensions).sort(), openings, pieceCount]);
}

/**
 * Returns the `{ quantity, measurementSource }` to offer when the line's measurement has changed, or null.
 * The quantity stays the line's own if it was typed, if the shape no longer defines its basis, or if the change does
 * not affect it; the offer then updates only the printed details.
 */
export function getLineUpdate(line, currentMeasurement) {
  const source = line.measurementSource;
  if (!source || !currentMeasurement) return null;
  if (serializeMeasurement(source.measurement) === serializeMeasurement(currentMeasurement)) return null;

  const update = calculateLineQuantity(currentMeasurement, source);
  if (update === null) return createTypedQuantity(currentMeasurement, line.quantity);
  const isQuantityAffected = update.quantity !== calculateLineQuantity(source.measurement, source).quantity;
  return isQuantityAffected ? update : { ...update, quantity: line.quantity };
}
