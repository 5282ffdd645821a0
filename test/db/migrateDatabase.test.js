import { openDatabaseFile, runOnDatabaseFile } from "../../src/db/databaseFile";
import { getSchemaVersion, migrateDatabase } from "../../src/db/migrateDatabase";
import { createFaultInjector, FAULT_MODES } from "../support/backup/faultInjection";
import { createTestServices } from "../support/createTestServices";

const PATH = "storage/test.db";
const FIRST_MIGRATION = `
  CREATE TABLE parents (id INTEGER PRIMARY KEY);
  CREATE TABLE children (parentId INTEGER REFERENCES parents (id) ON DELETE CASCADE);
  INSERT INTO parents VALUES (1);
  INSERT INTO children VALUES (1);`;
const REBUILD_MIGRATION = `
  CREATE TABLE newParents (id INTEGER PRIMARY KEY, name TEXT NOT NULL DEFAULT '');
  INSERT INTO newParents (id) SELECT id FROM parents;
  DROP TABLE parents;
  ALTER TABLE newParents RENAME TO parents;`;
const MIGRATIONS = [FIRST_MIGRATION, REBUILD_MIGRATION, "UPDATE parents SET name = 'migrated'"];

const OLD_STATE = { version: 1, parents: [{ id: 1 }], children: [{ parentId: 1 }] };
const NEW_STATE = { version: 3, parents: [{ id: 1, name: "migrated" }], children: [{ parentId: 1 }] };

async function openFirstVersion(services = createTestServices()) {
  const db = await openDatabaseFile(services, PATH);
  await migrateDatabase(db, [FIRST_MIGRATION]);
  return db;
}

async function readState(db) {
  return {
    version: await getSchemaVersion(db),
    parents: await db.getAll("SELECT * FROM parents"),
    children: await db.getAll("SELECT * FROM children"),
  };
}

test("pending migrations run in order, and rebuilding a table keeps the rows that refer to it", async () => {
  const db = await openFirstVersion();
  await migrateDatabase(db, MIGRATIONS);
  expect(await readState(db)).toEqual(NEW_STATE);
});

test("a failing migration also undoes the pending ones before it", async () => {
  const db = await openFirstVersion();
  await expect(migrateDatabase(db, [...MIGRATIONS, "DROP TABLE missing"])).rejects.toThrow("no such table");
  expect(await readState(db)).toEqual(OLD_STATE);
});

test("a migration that breaks a reference is undone", async () => {
  const db = await openFirstVersion();
  await expect(migrateDatabase(db, [FIRST_MIGRATION, "DELETE FROM parents"])).rejects.toThrow("missing row of parents");
  expect(await readState(db)).toEqual(OLD_STATE);
});

test("a migration on a full disk reports it and changes nothing", async () => {
  const db = await openFirstVersion();
  await db.exec("PRAGMA max_page_count = 1");
  await expect(migrateDatabase(db, MIGRATIONS)).rejects.toThrow("database or disk is full");
  expect(await readState(db)).toEqual(OLD_STATE);
});

test.each(FAULT_MODES)("the old version is unchanged when $mode at any step", async ({ isFatal }) => {
  async function migrateWithFault(fault) {
    const services = createTestServices();
    const injector = createFaultInjector(services);
    const db = await openFirstVersion(injector.services);
    injector.arm(fault);
    await migrateDatabase(db, MIGRATIONS).catch(() => {});
    await injector.closeHandles();
    return { steps: injector.steps, state: await runOnDatabaseFile(services, PATH, readState) };
  }

  const { steps } = await migrateWithFault(null);
  expect(steps.at(-1)).toBe("exec COMMIT");
  for (const stepIndex of steps.keys()) {
    expect((await migrateWithFault({ stepIndex, isFatal })).state).toEqual(OLD_STATE);
  }
});
