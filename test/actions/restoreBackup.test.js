import { createRawBackup } from "../../src/actions/createBackup";
import { discardStagedRestore } from "../../src/actions/restoreBackup";
import { recordBackup } from "../../src/db/backups";
import { listPreservedDirectories } from "../../src/db/dataDirectory";
import { getQuote } from "../../src/db/quotes";
import { getSettings } from "../../src/db/settings";
import { createBackupBytes, restoreBackupBytes, stageBackupBytes } from "../support/backup/archives";
import { createCompleteApp } from "../support/backup/completeData";
import { readStoredState } from "../support/backup/storedState";
import { createTestApp } from "../support/createTestApp";
import { createTestServices } from "../support/createTestServices";
import { createDraftFixture } from "../support/quoteFixtures";

const BACKUP_TIME = 1773558000000;
let source;
let backupBytes;

beforeAll(async () => {
  source = (await createCompleteApp()).app;
  backupBytes = await createBackupBytes(source);
  await recordBackup(source.db, BACKUP_TIME);
});

async function getNextQuoteNumber(app) {
  return (await getQuote(app.db, await createDraftFixture(app))).number;
}

test("the source of these tests has rows in every table", async () => {
  const { rows } = await readStoredState(source);
  expect(Object.keys(rows).filter((table) => rows[table].length === 0)).toEqual([]);
});

test("restoring on an empty install gives identical rows and files", async () => {
  const app = await restoreBackupBytes(await createTestApp({ settings: null }), backupBytes);
  expect(await readStoredState(app)).toEqual(await readStoredState(source));
});

test("restoring on an empty install continues the backup's quote numbers", async () => {
  const app = await restoreBackupBytes(await createTestApp({ settings: null }), backupBytes);
  expect(await getNextQuoteNumber(app)).toBe("Q-2026-0003");
});

test("the next quote number never moves back", async () => {
  const app = await restoreBackupBytes(await createTestApp({ settings: { nextQuoteSeq: 41 } }), backupBytes);
  expect(await getNextQuoteNumber(app)).toBe("Q-2026-0041");
});

test("the backup's date becomes the date of the last backup", async () => {
  const app = await restoreBackupBytes(await createTestApp({ now: new Date(2026, 8, 1) }), backupBytes);
  expect(await getSettings(app.db)).toMatchObject({ lastBackupAt: BACKUP_TIME, firstChangeSinceBackupAt: null });
});

test("a restore leaves neither the replaced data nor temporary files", async () => {
  const { services } = await restoreBackupBytes((await createCompleteApp()).app, backupBytes);
  expect(await services.files.listDirectory("storage")).toEqual(["data"]);
  expect(await services.files.listDirectory("cache/temp")).toEqual([]);
});

test("staging reports the backup's date and counts beside the current ones", async () => {
  const app = await createTestApp();
  await createDraftFixture(app);
  expect(await stageBackupBytes(app, backupBytes)).toEqual({
    createdAt: BACKUP_TIME,
    counts: { customers: 2, jobs: 2, quotes: 2, priceItems: 1, photos: 2 },
    currentCounts: { customers: 1, jobs: 1, quotes: 1, priceItems: 0, photos: 0 },
    hasCurrentData: true,
    hasMissingFiles: false,
  });
});

test("the staged data is excluded from cloud backup", async () => {
  const app = await createTestApp();
  await stageBackupBytes(app, backupBytes);
  expect(app.services.files.excludedPaths).toContain("storage/staging");
});

test("a discarded restore leaves nothing behind", async () => {
  const app = await createTestApp();
  await stageBackupBytes(app, backupBytes);
  await discardStagedRestore(app);
  expect(await app.services.files.listDirectory("storage")).toEqual(["data"]);
});

test("a cancelled restore leaves nothing behind", async () => {
  const app = await createTestApp();
  const controller = new AbortController();
  const taskOptions = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(stageBackupBytes(app, backupBytes, taskOptions)).rejects.toThrow("aborted");
  expect(await app.services.files.listDirectory("storage")).toEqual(["data"]);
});

test("a backup made while a photo was missing can be restored", async () => {
  const { app } = await createCompleteApp();
  await app.services.files.remove("storage/data/media/terrace.jpg");
  expect(await stageBackupBytes(app, await createBackupBytes(app))).toMatchObject({ hasMissingFiles: true });
});

test("a raw backup of a readable database can be restored", async () => {
  const { archivePath } = await createRawBackup(source, "storage/data");
  const bytes = await source.services.files.readBytes(archivePath);
  const app = await restoreBackupBytes(await createTestApp({ settings: null }), bytes);
  expect(await readStoredState(app)).toEqual(await readStoredState(source));
});

test("restoring over an unreadable database sets that database aside", async () => {
  const services = createTestServices();
  const unreadableBytes = new Uint8Array(5000).fill(9);
  await services.files.writeBytes("storage/data/tapeline.db", unreadableBytes);
  await restoreBackupBytes({ services }, backupBytes);
  const [{ directory }] = await listPreservedDirectories(services.files);
  expect(await services.files.readBytes(`${directory}/tapeline.db`)).toEqual(unreadableBytes);
});

test("restoring over a newer database keeps its next quote number", async () => {
  const { db, ...appWithoutDatabase } = await createTestApp({ settings: { nextQuoteSeq: 41 } });
  await db.exec("PRAGMA user_version = 999");
  await db.close();
  expect(await getNextQuoteNumber(await restoreBackupBytes(appWithoutDatabase, backupBytes))).toBe("Q-2026-0041");
});
