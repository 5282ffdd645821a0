import { ITEM_KINDS } from "../domain/priceItem";
import { buildInCondition, joinConditions, negateCondition } from "./conditions";
import { decodePriceItem } from "./priceItems";
import { buildSearchCondition } from "./search";

const RECENT_ITEM_LIMIT = 5;
const BULK_PAGE_SIZE = 1000;

const IS_ACTIVE = { sql: "active = 1", params: [] };
const IS_INACTIVE = { sql: "active = 0", params: [] };

function buildPricedCondition(currency) {
  return { sql: "currency IS ?", params: [currency] };
}

async function selectItems(db, conditions, { order, limit, group, groupIndex }) {
  const { sql, params } = joinConditions(conditions);
  const rows = await db.getAll(`SELECT * FROM priceItems WHERE ${sql} ORDER BY ${order} LIMIT ?`, [...params, limit]);
  return rows.map((row) => ({ ...decodePriceItem(row), group, groupIndex }));
}

/**
 * Reads one page of consecutive `groups` (`[{ name, conditions }]`), each sorted by name. One query per group lets
 * an index supply the order. Every item carries its `group` name, and the `groupIndex` at which paging resumes.
 */
async function listGroupedItems(db, groups, { after, limit }) {
  let items = [];
  for (let groupIndex = after?.groupIndex ?? 0; groupIndex < groups.length && items.length < limit; groupIndex += 1) {
    const { name, conditions } = groups[groupIndex];
    const cursor =
      groupIndex === after?.groupIndex ? [{ sql: "(sortKey, id) > (?, ?)", params: [after.sortKey, after.id] }] : [];
    const options = { order: "sortKey, id", limit: limit - items.length, group: name, groupIndex };
    items = items.concat(await selectItems(db, [...conditions, ...cursor], options));
  }
  return items;
}

function buildFilterConditions({ filter = "active", currency, query = "" }) {
  const conditionsByFilter = {
    active: [IS_ACTIVE],
    priced: [IS_ACTIVE, buildPricedCondition(currency)],
    unpriced: [IS_ACTIVE, negateCondition(buildPricedCondition(currency))],
    inactive: [IS_INACTIVE],
  };
  return [...conditionsByFilter[filter], buildSearchCondition("searchKey", query)];
}

/** Materials, then labour. `filter` is "active", "inactive", or "priced" or "unpriced" in `currency`. */
export function listPriceItems(db, { after, limit, ...criteria }) {
  const groups = ITEM_KINDS.map((kind) => ({
    name: kind,
    conditions: [...buildFilterConditions(criteria), { sql: "kind = ?", params: [kind] }],
  }));
  return listGroupedItems(db, groups, { after, limit });
}

/** Splits `group` in two, so that its items in `unit` come before the rest. */
function splitGroupByUnit({ name, conditions }, unit) {
  const hasUnit = buildInCondition("unit", [unit]);
  return [hasUnit, negateCondition(hasUnit)].map((condition) => ({ name, conditions: [...conditions, condition] }));
}

/**
 * Active items in the order in which a quote most likely needs them. Those in `preferredUnits` come first, as the
 * groups "recent", "priced" and "unpriced"; the rest follow as "otherUnits". The first page holds every recent item.
 * The first of `preferredUnits` leads within "priced" and "unpriced".
 */
export async function listPickerItems(db, { currency, preferredUnits = [], query, after, limit }) {
  const conditions = buildFilterConditions({ query });
  const isPriced = buildPricedCondition(currency);
  const hasPreferredUnit = buildInCondition("unit", preferredUnits);
  const preferredConditions = preferredUnits.length > 0 ? [...conditions, hasPreferredUnit] : conditions;

  const wasUsed = { sql: "lastUsedAt IS NOT NULL", params: [] };
  const recentOptions = { order: "lastUsedAt DESC", limit: RECENT_ITEM_LIMIT, group: "recent" };
  const recentItems = await selectItems(db, [...preferredConditions, wasUsed], recentOptions);
  const recentIds = recentItems.map(({ id }) => id);
  const isNotRecent = negateCondition(buildInCondition("id", recentIds));

  const fitGroups = [
    { name: "priced", conditions: [...preferredConditions, isNotRecent, isPriced] },
    { name: "unpriced", conditions: [...preferredConditions, isNotRecent, negateCondition(isPriced)] },
  ];
  const groups = fitGroups.flatMap((group) =>
    preferredUnits.length > 1 ? splitGroupByUnit(group, preferredUnits[0]) : group,
  );
  if (preferredUnits.length > 0) {
    groups.push({ name: "otherUnits", conditions: [...conditions, negateCondition(hasPreferredUnit)] });
  }
  const leadingItems = after ? [] : recentItems;
  return [...leadingItems, ...(await listGroupedItems(db, groups, { after, limit: limit - leadingItems.length }))];
}

/** Returns `{ active, unpriced, inactive }`, the size of each filter of listPriceItems. */
export function countPriceItems(db, currency) {
  return db.getFirst(
    `SELECT
       (SELECT count(*) FROM priceItems WHERE active = 1) AS active,
       (SELECT count(*) FROM priceItems WHERE active = 1 AND currency IS NOT ?) AS unpriced,
       (SELECT count(*) FROM priceItems WHERE active = 0) AS inactive`,
    [currency],
  );
}

export async function hasPricedItems(db, currency) {
  const { sql, params } = joinConditions(buildFilterConditions({ filter: "priced", currency }));
  return Boolean(await db.getFirst(`SELECT 1 FROM priceItems WHERE ${sql} LIMIT 1`, params));
}

/** Returns the `{ id, kind }` of every item that listPriceItems would page through. */
export function listPriceItemKeys(db, criteria) {
  const { sql, params } = joinConditions(buildFilterConditions(criteria));
  return db.getAll(`SELECT id, kind FROM priceItems WHERE ${sql}`, params);
}

/** Returns the active items and then the inactive ones, read in pages so that no single result blocks the UI. */
export async function listAllPriceItems(db) {
  const items = [];
  for (const filter of ["active", "inactive"]) {
    let page = [];
    do {
      page = await listPriceItems(db, { filter, after: page.at(-1), limit: BULK_PAGE_SIZE });
      items.push(...page);
    } while (page.length === BULK_PAGE_SIZE);
  }
  return items;
}
