import Big from "big.js";
import { forEachChunk } from "./chunkedWork";
import { getItemPrice } from "./priceItem";
import { normalizeSearchText } from "./searchText";
import { isTimeUnit } from "./units";

const DECIMAL_FIELDS = ["unitPrice", "wastePct", "minimumQuantity"];
const COMPARED_FIELDS = [...DECIMAL_FIELDS, "kind", "active"];

function getMatchKey({ name, unit }) {
  return `${unit} ${normalizeSearchText(name)}`;
}

/** Unlike the match key, this keeps accents: "cam" is glass and "çam" is pine. */
function getSpellingKey({ name, unit }) {
  return `${unit} ${name.replace(/[İı]/g, "i").toLowerCase()}`;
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
    kind: kind ?? (isTimeUnit(unit) ? "labour" : "material"),
    unitPrice,
    currency,
    wastePct: wastePct ?? "0",
    minimumQuantity,
    active: active ?? true,
  };
}

/**
 * Resolves to `takeStoredItem(fileItem)`, which returns each stored item at most once: items may share a name and unit,
 * and an export must import back unchanged. An item with other accents matches only if no row spells it exactly.
 */
async function createItemMatcher(fileItems, storedItems) {
  const fileSpellings = new Set();
  await forEachChunk(fileItems, (chunk) => chunk.forEach((item) => fileSpellings.add(getSpellingKey(item))));

  const candidatesByKey = new Map();
  function addCandidate(item) {
    const key = fileSpellings.has(getSpellingKey(item)) ? `exact ${getSpellingKey(item)}` : getMatchKey(item);
    if (!candidatesByKey.has(key)) candidatesByKey.set(key, []);
    candidatesByKey.get(key).push(item);
  }
  await forEachChunk(storedItems, (chunk) => chunk.forEach(addCandidate));

  const takeCandidate = (key) => candidatesByKey.get(key)?.shift();
  return (fileItem) => takeCandidate(`exact ${getSpellingKey(fileItem)}`) ?? takeCandidate(getMatchKey(fileItem));
}

/**
 * Matches `fileItems` to `storedItems` by name and unit. Resolves to `{ newItems, changedItems, unchangedCount,
 * rowErrors }`, where a changed item is `{ item, changes }` and the errors are the rows that repeat an earlier one.
 */
export async function planPriceImport(fileItems, storedItems, { currency, onProgress }) {
  const takeStoredItem = await createItemMatcher(fileItems, storedItems);
  const firstRowNumbers = new Map();
  const plan = { newItems: [], changedItems: [], unchangedCount: 0, rowErrors: [] };

  function planItem(fileItem) {
    const { rowNumber, name } = fileItem;
    const spellingKey = getSpellingKey(fileItem);
    const firstRowNumber = firstRowNumbers.get(spellingKey);
    const storedItem = takeStoredItem(fileItem);
    if (storedItem) {
      const changes = findChanges(fileItem, storedItem, currency);
      if (Object.keys(changes).length > 0) plan.changedItems.push({ item: storedItem, changes });
      else plan.unchangedCount += 1;
    } else if (firstRowNumber === undefined) {
      plan.newItems.push(buildNewItem(fileItem, currency));
    } else {
      plan.rowErrors.push({ rowNumber, name, code: "duplicate", text: String(firstRowNumber) });
    }
    firstRowNumbers.set(spellingKey, firstRowNumber ?? rowNumber);
  }
  await forEachChunk(fileItems, (chunk) => chunk.forEach(planItem), onProgress);
  return plan;
}
