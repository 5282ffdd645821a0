import { DATA_DIRECTORY, DATABASE_PATH } from "../domain/storagePaths";
import { openDatabaseFile } from "./databaseFile";
import { cleanUpAfterRestore, createPrivateDirectory, listMediaPaths, recoverDataDirectory } from "./dataDirectory";
import { getSchemaVersion, migrateDatabase } from "./migrateDatabase";
import { getSettings } from "./settings";

// Creating a new schema would hide the loss of the database, and cleanup would then delete its photos as orphans.
async function assertDatabaseNotLost(db, files) {
  if ((await getSchemaVersion(db)) > 0) return;
  const mediaFileCount = (await listMediaPaths(files, DATA_DIRECTORY)).length;
  if (mediaFileCount > 0) throw new Error(`${DATABASE_PATH} is empty beside ${mediaFileCount} media files`);
}

/** Opens and migrates the app's database. When it rejects, the database file is as it was. */
export async function openDatabase(services) {
  await recoverDataDirectory(services.files);
  await createPrivateDirectory(services.files, DATA_DIRECTORY);
  const db = await openDatabaseFile(services, DATABASE_PATH);
  try {
    await assertDatabaseNotLost(db, services.files);
    await migrateDatabase(db);
    await db.exec("PRAGMA foreign_keys = ON");
    if ((await getSettings(db)) === null) throw new Error(`${DATABASE_PATH} has no settings row`);
  } catch (error) {
    await db.close();
    throw error;
  }
  await cleanUpAfterRestore(services);
  return db;
}
