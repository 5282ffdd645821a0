import { buildSearchKey, buildSortKey } from "../domain/searchText";
import { createRowDecoder, insertRows, updateRow } from "./rows";

export const decodePriceItem = createRowDecoder({ booleans: ["active"] });

function buildNameColumns(name) {
  return { name, sortKey: buildSortKey(name), searchKey: buildSearchKey(name) };
}

function buildPriceColumns(unitPrice, currency) {
  return { unitPrice, currency: unitPrice === null ? null : currency };
}

/**
 * Completes `fields` to a priceItems row. `name`, `kind` and `unit` are required, and `currency` with a `unitPrice`.
 * Other fields, such as `id`, pass through.
 */
export function buildPriceItemRow(fields) {
  return {
    tradeCode: null,
    seedKey: null,
    wastePct: "0",
    minimumQuantity: null,
    active: true,
    ...fields,
    ...buildNameColumns(fields.name),
    ...buildPriceColumns(fields.unitPrice ?? null, fields.currency),
  };
}

export async function createPriceItem(db, fields) {
  const id = db.createId();
  await insertRows(db, "priceItems", [buildPriceItemRow({ ...fields, id })]);
  return id;
}

export async function getPriceItem(db, id) {
  const row = await db.getFirst("SELECT * FROM priceItems WHERE id = ?", [id]);
  return row ? decodePriceItem(row) : null;
}

/** A change of `unitPrice` must come with its `currency`. */
export async function updatePriceItem(db, id, changes) {
  await updateRow(db, "priceItems", id, {
    ...changes,
    ...("name" in changes && buildNameColumns(changes.name)),
    ...("unitPrice" in changes && buildPriceColumns(changes.unitPrice, changes.currency)),
  });
}

export function setItemPrice(db, id, unitPrice, currency) {
  return updatePriceItem(db, id, { unitPrice, currency });
}

/** Counts the items, active or not, whose price a change away from `currency` would affect. */
export async function countPricesInCurrency(db, currency) {
  const row = await db.getFirst("SELECT COUNT(*) AS priceCount FROM priceItems WHERE currency = ?", [currency]);
  return row.priceCount;
}

/** Relabels the prices in currency `from` as `to`, or clears them so that the user enters them again. */
export async function changePriceCurrency(db, { from, to, shouldKeepNumbers }) {
  if (shouldKeepNumbers) {
    await db.run("UPDATE priceItems SET currency = ? WHERE currency = ?", [to, from]);
  } else {
    await db.run("UPDATE priceItems SET unitPrice = NULL, currency = NULL WHERE currency = ?", [from]);
  }
}

/** Writes the price, kind, waste, minimum and active flag of whole `items` in one statement. */
export async function updatePriceItems(db, items) {
  await db.run(
    `UPDATE priceItems SET
       unitPrice = item.value ->> 'unitPrice', currency = item.value ->> 'currency', kind = item.value ->> 'kind',
       wastePct = item.value ->> 'wastePct', minimumQuantity = item.value ->> 'minimumQuantity',
       active = item.value ->> 'active'
     FROM json_each(?) AS item WHERE priceItems.id = item.value ->> 'id'`,
    [JSON.stringify(items)],
  );
}

export async function getPriceItems(db, ids) {
  const rows = await db.getAll("SELECT * FROM priceItems WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(ids),
  ]);
  return rows.map(decodePriceItem);
}
