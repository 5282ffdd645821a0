import { DATA_DIRECTORY, DATABASE_PATH } from "../domain/storagePaths";
import { createConnection } from "./connection";
import { MIGRATIONS } from "./migrations";

export async function openDatabase(services) {
  await services.files.createDirectory(DATA_DIRECTORY);
  const driver = await services.sqlite.openDatabase(DATABASE_PATH);
  const db = createConnection({ driver, createId: services.ids.createId, getNow: services.clock.getNow });
  await db.exec("PRAGMA foreign_keys = ON");
  const { user_version: version } = await db.getFirst("PRAGMA user_version");
  for (let index = version; index < MIGRATIONS.length; index++) {
    await db.runInTransaction((tx) => tx.exec(`${MIGRATIONS[index]}; PRAGMA user_version = ${index + 1}`));
  }
  return db;
}
