import { unzipSync, zipSync } from "fflate";
import { createBackup } from "../../../src/actions/createBackup";
import { commitRestore, pickBackupFile, stageRestore } from "../../../src/actions/restoreBackup";
import { runOnDatabaseFile } from "../../../src/db/databaseFile";
import { openDatabase } from "../../../src/db/openDatabase";
import { createTestServices } from "../createTestServices";

export async function createBackupBytes(app) {
  const { archivePath } = await createBackup(app);
  return app.services.files.readBytes(archivePath);
}

export async function stageBackupBytes(app, bytes, taskOptions) {
  app.services.files.queueFile({ name: "backup.zip", bytes });
  return stageRestore(app, await pickBackupFile(app), taskOptions);
}

/** Restores as the screen does, and returns the app with its reopened database. */
export async function restoreBackupBytes(app, bytes) {
  const stagedRestore = await stageBackupBytes(app, bytes);
  await app.db?.close();
  await commitRestore(app, stagedRestore);
  return { ...app, db: await openDatabase(app.services) };
}

/** Returns a valid ZIP whose entries are `editEntries(entries)`, an object of bytes by name. */
export function editArchive(bytes, editEntries) {
  return zipSync(editEntries(unzipSync(bytes)), { level: 0 });
}

/** Returns a valid ZIP whose database has had `sql` run on it. */
export async function editArchivedDatabase(bytes, sql) {
  const services = createTestServices();
  await services.files.writeBytes("cache/edited.db", unzipSync(bytes)["tapeline.db"]);
  await runOnDatabaseFile(services, "cache/edited.db", (db) => db.exec(sql));
  const database = await services.files.readBytes("cache/edited.db");
  return editArchive(bytes, (entries) => ({ ...entries, "tapeline.db": database }));
}
