import { runOnDatabaseFile } from "../../src/db/databaseFile";
import { getSchemaVersion, NewerDatabaseError } from "../../src/db/migrateDatabase";
import { MIGRATIONS } from "../../src/db/migrations";
import { openDatabase } from "../../src/db/openDatabase";
import { getSettings } from "../../src/db/settings";
import { createFaultInjector, FAULT_MODES } from "../support/backup/faultInjection";
import { createTestApp } from "../support/createTestApp";
import { createTestServices } from "../support/createTestServices";

const DATABASE_PATH = "storage/data/tapeline.db";

afterEach(() => jest.restoreAllMocks());

async function createClosedServices(sql = "SELECT 1") {
  const { db, services } = await createTestApp();
  await db.exec(sql);
  await db.close();
  return services;
}

async function expectRefusedUnchanged(services, expectedError) {
  const initialContent = await services.files.readBase64(DATABASE_PATH);
  await expect(openDatabase(services)).rejects.toThrow(expectedError);
  expect(await services.files.readBase64(DATABASE_PATH)).toBe(initialContent);
}

test("a new database has the latest schema", async () => {
  expect(await getSchemaVersion(await openDatabase(createTestServices()))).toBe(MIGRATIONS.length);
});

test("foreign keys are enforced", async () => {
  const db = await openDatabase(createTestServices());
  expect(await db.getFirst("PRAGMA foreign_keys")).toEqual({ foreign_keys: 1 });
});

test("the data directory is excluded from cloud backup", async () => {
  const services = createTestServices();
  await openDatabase(services);
  expect(services.files.excludedPaths).toEqual(["storage/data"]);
});

test("a failed cloud exclusion does not prevent opening", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const services = await createClosedServices();
  services.files.excludeFromCloudBackup = () => Promise.reject(new Error("ENOSPC"));
  expect((await getSettings(await openDatabase(services))).companyName).toBe("Example Glass");
});

test("a newer database is refused and unchanged", async () => {
  await expectRefusedUnchanged(await createClosedServices("PRAGMA user_version = 999"), NewerDatabaseError);
});

test("a file that is not a database is refused and unchanged", async () => {
  const services = createTestServices();
  await services.files.writeBytes(DATABASE_PATH, new Uint8Array(5000).fill(9));
  await expectRefusedUnchanged(services, "not a database");
});

test("a truncated database is refused and unchanged", async () => {
  const services = await createClosedServices();
  await services.files.writeBytes(DATABASE_PATH, (await services.files.readBytes(DATABASE_PATH)).slice(0, 6000));
  await expectRefusedUnchanged(services, "malformed");
});

test("a database with tables and no version is refused and unchanged", async () => {
  const services = createTestServices();
  await runOnDatabaseFile(services, DATABASE_PATH, (db) => db.exec("CREATE TABLE notes (text)"));
  await expectRefusedUnchanged(services, "user_version is 0");
});

test("an emptied database beside photos is not mistaken for a new install", async () => {
  const services = createTestServices();
  await services.files.writeBytes(DATABASE_PATH, new Uint8Array(0));
  await services.files.writeBytes("storage/data/media/a.jpg", Uint8Array.of(1));
  await expectRefusedUnchanged(services, "1 media files");
});

test.each(FAULT_MODES)("the second start succeeds when $mode at any step of the first", async ({ isFatal }) => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const reference = createFaultInjector(createTestServices());
  await openDatabase(reference.services);
  for (const stepIndex of reference.steps.keys()) {
    const services = createTestServices();
    const injector = createFaultInjector(services);
    injector.arm({ stepIndex, isFatal });
    await openDatabase(injector.services).catch(() => {});
    await injector.closeHandles();
    expect((await getSettings(await openDatabase(services))).nextQuoteSeq).toBe(1);
  }
});
