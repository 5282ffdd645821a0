import { createRowDecoder, updateRow } from "./rows";

const decodeSettings = createRowDecoder({ booleans: ["notifyExpiry", "seeded"] });

export async function getSettings(db) {
  return decodeSettings(await db.getFirst("SELECT * FROM settings WHERE id = 1"));
}

export function updateSettings(db, changes, transactionOptions) {
  return db.runInTransaction((tx) => updateRow(tx, "settings", 1, changes), transactionOptions);
}
