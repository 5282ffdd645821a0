import { createConnection } from "./connection";

/** Opens the SQLite file at `path` as it is: not migrated, and with foreign keys off. */
export async function openDatabaseFile({ sqlite, ids, clock }, path) {
  const driver = await sqlite.openDatabase(path);
  return createConnection({ driver, createId: ids.createId, getNow: clock.getNow });
}

/** Resolves to the result of `work(db)` on the SQLite file at `path`, and closes the file. */
export async function runOnDatabaseFile(services, path, work) {
  const db = await openDatabaseFile(services, path);
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}
