import { createRowDecoder, insertRows } from "./rows";

const decodeTemplate = createRowDecoder({ booleans: ["hasHeight", "builtIn"] });

/** Returns the user's own templates, then the current trade's, then those of earlier trades. */
export async function listShapeTemplates(db) {
  const rows = await db.getAll(
    "SELECT * FROM shapeTemplates ORDER BY builtIn, tradeCode IS NOT (SELECT tradeCode FROM settings), tradeCode, rowid",
  );
  return rows.map(decodeTemplate);
}

export async function createShapeTemplate(db, { name, shape, unit, hasHeight }) {
  const id = db.createId();
  await insertRows(db, "shapeTemplates", [{ id, name, shape, unit, hasHeight }]);
  return id;
}

/** Deletes one of the user's own templates. Its measurements keep their shape and label. */
export function deleteShapeTemplate(db, id) {
  return db.runInTransaction((tx) => tx.run("DELETE FROM shapeTemplates WHERE id = ? AND builtIn = 0", [id]));
}
