/** SQLite reports a damaged page only when a query reads it, so this can follow a successful open. */
export function isCorruptionError(error) {
  return /database disk image is malformed/.test(String(error?.message));
}

export async function assertIntegrity(db) {
  const { integrity_check: result } = await db.getFirst("PRAGMA integrity_check(1)");
  if (result !== "ok") throw new Error(`integrity_check reported: ${result}`);
}

/** Returns every column of the schema as `table.column`. */
export async function listColumns(db) {
  const rows = await db.getAll(`
    SELECT tables.name || '.' || columns.name AS name
    FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table' AND tables.name NOT LIKE 'sqlite%'`);
  return rows.map((row) => row.name);
}

/** Returns the file paths inside sent quotes' snapshots that quoteFiles does not list, which should be none. */
export async function listUnlistedSnapshotFiles(db) {
  const rows = await db.getAll(`
    SELECT DISTINCT node.atom AS filePath
    FROM quoteSnapshots, json_tree(content) AS node
    WHERE node.key IN ('logoPath', 'filePath') AND node.type <> 'null'
      AND NOT EXISTS (SELECT 1 FROM quoteFiles WHERE filePath = node.atom)`);
  return rows.map((row) => row.filePath);
}
