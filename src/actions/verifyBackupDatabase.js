import { countRecords } from "../db/backups";
import { assertIntegrity, listColumns, listUnlistedSnapshotFiles } from "../db/databaseChecks";
import { runOnDatabaseFile } from "../db/databaseFile";
import { listReferencedFiles } from "../db/mediaFiles";
import { assertForeignKeys, migrateDatabase, NewerDatabaseError } from "../db/migrateDatabase";
import { getSettings } from "../db/settings";
import { AppError, isStorageFullError } from "../domain/appError";
import { isMediaPath, TEMP_DIRECTORY } from "../domain/storagePaths";

const REFERENCE_DATABASE_PATH = `${TEMP_DIRECTORY}/schema.db`;

// The migrations are the only definition of the schema, so the expected columns are read from a new database.
async function listExpectedColumns(services) {
  await services.files.remove(REFERENCE_DATABASE_PATH);
  try {
    return await runOnDatabaseFile(services, REFERENCE_DATABASE_PATH, async (db) => {
      await migrateDatabase(db);
      return listColumns(db);
    });
  } finally {
    await services.files.remove(REFERENCE_DATABASE_PATH);
  }
}

async function inspectDatabase(db, expectedColumns) {
  await assertIntegrity(db);
  await migrateDatabase(db);
  const columns = new Set(await listColumns(db));
  const missingColumn = expectedColumns.find((column) => !columns.has(column));
  if (missingColumn) throw new Error(`Database has no column ${missingColumn}`);
  await assertForeignKeys(db);
  if (!(await getSettings(db)).currency) throw new Error("Database has not completed setup: currency is null");

  const filePaths = [...(await listReferencedFiles(db)), ...(await listUnlistedSnapshotFiles(db))];
  if (!filePaths.every(isMediaPath)) throw new AppError("backup.refusals.unsafePath");
  return { filePaths, counts: await countRecords(db) };
}

/**
 * Checks and migrates the extracted database at `path`, and resolves to its record `counts` and the `filePaths` that
 * it refers to. A database that the app cannot use rejects with an AppError that names the cause.
 */
export async function verifyBackupDatabase(services, path) {
  const expectedColumns = await listExpectedColumns(services);
  try {
    return await runOnDatabaseFile(services, path, (db) => inspectDatabase(db, expectedColumns));
  } catch (error) {
    if (error instanceof AppError || isStorageFullError(error)) throw error;
    const messageKey = error instanceof NewerDatabaseError ? "backup.refusals.newer" : "backup.refusals.damaged";
    throw new AppError(messageKey, {}, { cause: error });
  }
}
