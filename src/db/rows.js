import { splitIntoChunks } from "../domain/chunkedWork";

const MAX_PARAMS_PER_STATEMENT = 4000;

function encodeValue(value) {
  if (value === undefined || value === null) return null;
  if (typeof value === "boolean") return value ? 1 : 0;
  return typeof value === "object" ? JSON.stringify(value) : value;
}

/** Inserts `rows`, which all have the keys of the first. Table and column names come from code, never from users. */
export function insertRows(db, table, rows) {
  return db.runInTransaction(async (tx) => {
    if (rows.length === 0) return;
    const columns = Object.keys(rows[0]);
    const placeholders = `(${columns.map(() => "?").join(", ")})`;
    const batchSize = Math.floor(MAX_PARAMS_PER_STATEMENT / columns.length);
    for (const batch of splitIntoChunks(rows, batchSize)) {
      await tx.run(
        `INSERT INTO ${table} (${columns.join(", ")}) VALUES ${batch.map(() => placeholders).join(", ")}`,
        batch.flatMap((row) => columns.map((column) => encodeValue(row[column]))),
      );
    }
  });
}

/** Sets the columns named in `changes` on the row `id`. An undefined value leaves its column unchanged. */
export async function updateRow(db, table, id, changes) {
  const columns = Object.keys(changes).filter((column) => changes[column] !== undefined);
  if (columns.length === 0) return;
  await db.run(`UPDATE ${table} SET ${columns.map((column) => `${column} = ?`).join(", ")} WHERE id = ?`, [
    ...columns.map((column) => encodeValue(changes[column])),
    id,
  ]);
}

/** Returns a function that converts the `booleans` and `json` columns of a row in place. Null stays null. */
export function createRowDecoder({ booleans = [], json = [] }) {
  return function decodeRow(row) {
    if (row === null) return null;
    for (const column of booleans) {
      if (column in row) row[column] = row[column] === 1;
    }
    for (const column of json) {
      if (typeof row[column] === "string") row[column] = JSON.parse(row[column]);
    }
    return row;
  };
}
