import { MIGRATIONS } from "./migrations";

/** The database was written by a later version of the app, and this version must not write to it. */
export class NewerDatabaseError extends Error {
  constructor(schemaVersion, supportedVersion) {
    super(`Database user_version ${schemaVersion} exceeds the supported version ${supportedVersion}`);
    this.name = "NewerDatabaseError";
  }
}

export async function getSchemaVersion(db) {
  return (await db.getFirst("PRAGMA user_version")).user_version;
}

export async function assertForeignKeys(db) {
  const violation = await db.getFirst("SELECT * FROM pragma_foreign_key_check LIMIT 1");
  if (violation) throw new Error(`A row of ${violation.table} refers to a missing row of ${violation.parent}`);
}

/**
 * Applies every pending migration in one transaction, so a failure leaves a database that the previous version of
 * the app still opens. Call it with foreign keys off: rebuilding a table would otherwise cascade its deletes.
 */
export async function migrateDatabase(db, migrations = MIGRATIONS) {
  const schemaVersion = await getSchemaVersion(db);
  if (schemaVersion > migrations.length) throw new NewerDatabaseError(schemaVersion, migrations.length);
  if (schemaVersion === migrations.length) return;
  if (schemaVersion <= 0 && (await db.getFirst("SELECT 1 FROM sqlite_schema LIMIT 1"))) {
    throw new Error(`Database has tables but its user_version is ${schemaVersion}`);
  }
  await db.runInTransaction(async (tx) => {
    for (const sql of migrations.slice(schemaVersion)) await tx.exec(sql);
    await assertForeignKeys(tx);
    await tx.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
