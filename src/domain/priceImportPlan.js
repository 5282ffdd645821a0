import Big from "big.js";
import { forEachChunk } from "./chunkedWork";
import { getItemPrice } from "./priceItem";
import { normalizeSearchText } from "./searchText";

const LABOUR_UNITS = ["hour", "day"];
const DECIMAL_FIELDS = ["unitPrice", "wastePct", "minimumQuantity"];
const COMPARED_FIELDS = [...DECIMAL_FIELDS, "kind", "active"];

function getMatchKey({ name, unit }) {
  return `${unit} ${normalizeSearchText(name)}`;
}

/** A field that the file leaves empty never erases the stored value. */
function findChanges(fileItem, storedItem, currency) {
  const storedValues = { ...storedItem, unitPrice: getItemPrice(storedItem, currency) };
  const changes = {};
  for (const field of COMPARED_FIELDS) {
    const [value, storedValue] = [fileItem[field], storedValues[field]];
    if (value === null || value === storedValue) continue;
    const isSameDecimal = DECIMAL_FIELDS.includes(field) && storedValue !== null && new Big(value).eq(storedValue);
    if (!isSameDecimal) changes[field] = value;
  }
  return changes;
}

function buildNewItem({ name, unit, kind, unitPrice, wastePct, minimumQuantity, active }, currency) {
  return {
    name,
    unit,
    kind: kind ?? (LABOUR_UNITS.includes(unit) ? "labour" : "material"),
    unitPrice,
    currency,
    wastePct: wastePct ?? "0",
    minimumQuantity,
    active: active ?? true,
  };
}

/**
 * Matches `fileItems` to `storedItems` by name and unit. Resolves to `{ newItems, changedItems, unchangedCount,
 * rowErrors }`, where a changed item is `{ item, changes }` and the errors are the rows that repeat an earlier one.
 */
export async function planPriceImport(fileItems, storedItems, { currency, onProgress }) {
  // Stored items may share a name and unit. They are matched in turn, so that an export imports back unchanged.
  const matchesByKey = new Map();
  function getMatch(item) {
    const key = getMatchKey(item);
    if (!matchesByKey.has(key)) matchesByKey.set(key, { candidates: [], firstRowNumber: null });
    return matchesByKey.get(key);
  }
  await forEachChunk(storedItems, (chunk) => chunk.forEach((item) => getMatch(item).candidates.push(item)));

  const plan = { newItems: [], changedItems: [], unchangedCount: 0, rowErrors: [] };
  function planItem(fileItem) {
    const { rowNumber, name } = fileItem;
    const match = getMatch(fileItem);
    const storedItem = match.candidates.shift();
    if (storedItem) {
      const changes = findChanges(fileItem, storedItem, currency);
      if (Object.keys(changes).length > 0) plan.changedItems.push({ item: storedItem, changes });
      else plan.unchangedCount += 1;
    } else if (match.firstRowNumber === null) {
      plan.newItems.push(buildNewItem(fileItem, currency));
    } else {
      plan.rowErrors.push({ rowNumber, name, code: "duplicate", text: String(match.firstRowNumber) });
    }
    match.firstRowNumber ??= rowNumber;
  }
  await forEachChunk(fileItems, (chunk) => chunk.forEach(planItem), onProgress);
  return plan;
}
