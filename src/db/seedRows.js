import { buildSortKey } from "../domain/searchText";
import { createKit } from "./kits";
import { buildPriceItemRow, updatePriceItem } from "./priceItems";
import { insertRows, updateRow } from "./rows";

/** Returns `[{ id, seedKey, name }]` for the rows of `table` that came from the bundled trade data. */
export function listSeededRows(db, table) {
  return db.getAll(`SELECT id, seedKey, name FROM ${table} WHERE seedKey IS NOT NULL`);
}

export function renameSeededRow(db, table, id, name) {
  return table === "priceItems" ? updatePriceItem(db, id, { name }) : updateRow(db, table, id, { name });
}

async function filterMissingSeeds(db, table, seeds) {
  const existingKeys = new Set((await listSeededRows(db, table)).map((row) => row.seedKey));
  return seeds.filter((seed) => !existingKeys.has(seed.seedKey));
}

async function insertMissingTemplates(db, tradeCode, templates) {
  const missingTemplates = await filterMissingSeeds(db, "shapeTemplates", templates);
  const rows = missingTemplates.map((template) => ({ id: db.createId(), tradeCode, builtIn: true, ...template }));
  await insertRows(db, "shapeTemplates", rows);
}

// A user-created item with the same name and unit replaces the bundled one, so that the list has no duplicate.
async function findItemId(db, { seedKey, name, unit }) {
  const row =
    (await db.getFirst("SELECT id FROM priceItems WHERE seedKey = ?", [seedKey])) ??
    (await db.getFirst("SELECT id FROM priceItems WHERE active IN (0, 1) AND sortKey = ? AND unit = ?", [
      buildSortKey(name),
      unit,
    ]));
  return row?.id;
}

/** Returns a map from each item's `seedKey` to the id of its new or existing row. */
async function insertMissingItems(db, tradeCode, items) {
  const idsBySeedKey = new Map();
  const rows = [];
  for (const item of items) {
    const existingId = await findItemId(db, item);
    const id = existingId ?? db.createId();
    if (!existingId) rows.push(buildPriceItemRow({ id, tradeCode, ...item }));
    idsBySeedKey.set(item.seedKey, id);
  }
  await insertRows(db, "priceItems", rows);
  return idsBySeedKey;
}

/** Inserts what the database lacks of one trade of src/data/trades.json, whose entries have been given a `name`. */
export async function insertMissingSeeds(tx, tradeCode, { templates, items, kits }) {
  await insertMissingTemplates(tx, tradeCode, templates);
  const itemIdsBySeedKey = await insertMissingItems(tx, tradeCode, items);
  for (const kit of await filterMissingSeeds(tx, "kits", kits)) {
    const kitItems = kit.items.map(({ itemKey, ...rule }) => ({ priceItemId: itemIdsBySeedKey.get(itemKey), ...rule }));
    await createKit(tx, { ...kit, tradeCode, items: kitItems });
  }
}
