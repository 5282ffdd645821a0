import { buildSortKey } from "../domain/searchText";
import { decodePriceItem } from "./priceItems";
import { insertRows, updateRow } from "./rows";

const KIT_ITEMS_QUERY = `
  SELECT kitItems.kitId, kitItems.basis, kitItems.factor, priceItems.*
  FROM kitItems JOIN priceItems ON priceItems.id = kitItems.priceItemId`;

function decodeKitItem({ kitId, basis, factor, ...priceItem }) {
  return { priceItem: decodePriceItem(priceItem), basis, factor };
}

/** Returns every kit by name, each with `items: [{ priceItem, basis, factor }]`. A user has tens of kits at most. */
export async function listKits(db) {
  const kits = await db.getAll("SELECT * FROM kits");
  const itemRows = await db.getAll(`${KIT_ITEMS_QUERY} ORDER BY kitItems.kitId, kitItems.position`);
  const kitsById = new Map(kits.map((kit) => [kit.id, { ...kit, items: [] }]));
  for (const row of itemRows) kitsById.get(row.kitId)?.items.push(decodeKitItem(row));
  return [...kitsById.values()].sort((a, b) => (buildSortKey(a.name) < buildSortKey(b.name) ? -1 : 1));
}

export async function getKit(db, id) {
  const kit = await db.getFirst("SELECT * FROM kits WHERE id = ?", [id]);
  if (!kit) return null;
  const itemRows = await db.getAll(`${KIT_ITEMS_QUERY} WHERE kitItems.kitId = ? ORDER BY kitItems.position`, [id]);
  return { ...kit, items: itemRows.map(decodeKitItem) };
}

function insertKitItems(db, kitId, items) {
  const rows = items.map(({ priceItemId, basis, factor }, position) => ({
    kitId,
    position,
    priceItemId,
    basis,
    factor,
  }));
  return insertRows(db, "kitItems", rows);
}

/** `items` is `[{ priceItemId, basis, factor }]`, in the order of the quote lines that the kit makes. */
export function createKit(db, { name, items, tradeCode = null, seedKey = null }) {
  return db.runInTransaction(async (tx) => {
    const id = tx.createId();
    await insertRows(tx, "kits", [{ id, name, tradeCode, seedKey }]);
    await insertKitItems(tx, id, items);
    return id;
  });
}

export function updateKit(db, id, { name, items }) {
  return db.runInTransaction(async (tx) => {
    await updateRow(tx, "kits", id, { name });
    await tx.run("DELETE FROM kitItems WHERE kitId = ?", [id]);
    await insertKitItems(tx, id, items);
  });
}

export async function deleteKit(db, id) {
  await db.run("DELETE FROM kits WHERE id = ?", [id]);
}
