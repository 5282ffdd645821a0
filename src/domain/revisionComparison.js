import Big from "big.js";
import { roundMoney } from "./decimal";

function isSameDecimal(before, after) {
  return before === null || after === null ? before === after : new Big(before).eq(after);
}

const createValueComparator = (field) => (before, after) => before[field] === after[field];
const createDecimalComparator = (field) => (before, after) => isSameDecimal(before[field], after[field]);

/** The type of a discount or deposit is irrelevant while its value is zero. */
const createPortionComparator = (typeField, valueField) => (before, after) =>
  isSameDecimal(before[valueField], after[valueField]) &&
  (before[typeField] === after[typeField] || isSameDecimal(after[valueField], 0));

function serializeSize({ measurementSource }) {
  const { shape, dimensions = {}, openings, pieceCount } = measurementSource?.measurement ?? {};
  return JSON.stringify([shape, Object.entries(dimensions).sort(), openings, pieceCount]);
}

const LINE_COMPARATORS = {
  description: createValueComparator("description"),
  measurement: (before, after) => serializeSize(before) === serializeSize(after),
  quantity: (before, after) => isSameDecimal(before.quantity, after.quantity) && before.unit === after.unit,
  unitPrice: createDecimalComparator("unitPrice"),
  wastePct: createDecimalComparator("wastePct"),
  isOptional: createValueComparator("isOptional"),
};

const QUOTE_COMPARATORS = {
  marginPct: createDecimalComparator("marginPct"),
  discount: createPortionComparator("discountType", "discountValue"),
  deliveryAmount: createDecimalComparator("deliveryAmount"),
  vatPct: createDecimalComparator("vatPct"),
  deposit: createPortionComparator("depositType", "depositValue"),
  validUntil: createValueComparator("validUntil"),
  terms: createValueComparator("terms"),
};

function listChangedFields(comparators, before, after) {
  return Object.keys(comparators).filter((field) => !comparators[field](before, after));
}

function calculateTotalDifference(before, after) {
  if (before.totalAmount === null || after.totalAmount === null) return null;
  return roundMoney(after.totalAmount).minus(roundMoney(before.totalAmount));
}

/**
 * Compares two revisions, each a quote with its `lines`. Lines are matched by `lineageId`, so moving one is not a
 * change. `totalDifference` is between the displayed totals, and null when either is incomplete.
 */
export function compareRevisions(before, after) {
  const earlierLines = new Map(before.lines.map((line) => [line.lineageId, line]));
  const laterLineageIds = new Set(after.lines.map((line) => line.lineageId));
  const changedLines = after.lines
    .filter((line) => earlierLines.has(line.lineageId))
    .map((line) => {
      const earlierLine = earlierLines.get(line.lineageId);
      return { before: earlierLine, after: line, fields: listChangedFields(LINE_COMPARATORS, earlierLine, line) };
    })
    .filter((change) => change.fields.length > 0);
  return {
    addedLines: after.lines.filter((line) => !earlierLines.has(line.lineageId)),
    removedLines: before.lines.filter((line) => !laterLineageIds.has(line.lineageId)),
    changedLines,
    changedFields: listChangedFields(QUOTE_COMPARATORS, before, after),
    totalDifference: calculateTotalDifference(before, after),
  };
}
