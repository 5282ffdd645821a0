import { getSettings, updateSettings } from "../../src/db/settings";
import { createTestApp } from "../support/createTestApp";
import { fillStorage } from "../support/storageFull";

async function renameCompanyAndFail(tx) {
  await updateSettings(tx, { companyName: "Uncommitted" });
  throw new Error("injected failure");
}

test("a failed transaction changes nothing", async () => {
  const { db } = await createTestApp();
  await expect(db.runInTransaction(renameCompanyAndFail)).rejects.toThrow("injected failure");
  expect((await getSettings(db)).companyName).toBe("Example Glass");
});

test("a concurrent read does not see an open transaction", async () => {
  const { db } = await createTestApp();
  const transaction = db.runInTransaction(renameCompanyAndFail).catch(() => {});
  const settings = await getSettings(db);
  await transaction;
  expect(settings.companyName).toBe("Example Glass");
});

test("a full disk rejects with SQLite's original error", async () => {
  const { db } = await createTestApp();
  await fillStorage(db);
  await expect(updateSettings(db, { companyName: "New" })).rejects.toThrow("database or disk is full");
});

test("subscribers are called once for a transaction with several writes", async () => {
  const { db } = await createTestApp();
  const listener = jest.fn();
  db.subscribe(listener);
  await db.runInTransaction(async (tx) => {
    await updateSettings(tx, { companyName: "New" });
    await updateSettings(tx, { companyPhone: "1" });
  });
  expect(listener).toHaveBeenCalledTimes(1);
});

test("subscribers are not called when no row changed", async () => {
  const { db } = await createTestApp();
  const listener = jest.fn();
  db.subscribe(listener);
  await db.run("DELETE FROM customers");
  expect(listener).not.toHaveBeenCalled();
});

test("foreign keys are enforced", async () => {
  const { db } = await createTestApp();
  const insertJob = db.run("INSERT INTO jobs (id, customerId, searchKey, createdAt) VALUES ('job', 'missing', '', 0)");
  await expect(insertJob).rejects.toThrow("FOREIGN KEY");
});
