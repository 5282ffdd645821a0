import { screen } from "@testing-library/react-native";
import { strToU8 } from "fflate";
import { reconcileExpiryNotifications } from "../../src/actions/expiryNotifications";
import { createBackupBytes } from "../support/backup/archives";
import { createCompleteApp } from "../support/backup/completeData";
import { pauseReads } from "../support/backup/faultInjection";
import { createTestApp } from "../support/createTestApp";
import { createSentFixture } from "../support/quoteFixtures";
import { openRoute, renderApp } from "../support/renderApp";
import { tap, waitUntilIdle } from "../support/user";

let backupBytes;

beforeAll(async () => {
  backupBytes = await createBackupBytes((await createCompleteApp({ now: new Date(2026, 2, 10, 10, 0) })).app);
});

async function startOnBackupScreen(bytes = backupBytes) {
  const app = await createTestApp();
  await createSentFixture(app, { customerName: "Hill School" });
  app.services.notifications.setPermission("granted");
  await reconcileExpiryNotifications(app);
  app.services.files.queueFile({ name: "backup.zip", bytes });
  await renderApp(app);
  await openRoute("Backup");
  return app;
}

async function expectHomeWith(customerName) {
  expect(await screen.findAllByRole("button", { name: new RegExp(customerName) })).not.toHaveLength(0);
}

test("a backup restored from Setup on a new phone opens Home with its quotes", async () => {
  const app = await createTestApp({ settings: null });
  app.services.files.queueFile({ name: "backup.zip", bytes: backupBytes });
  await renderApp(app);
  await tap("Restore a backup");
  await tap("Restore");
  await expectHomeWith("Harbour Café");
  expect(screen.getByText("Backup restored")).toBeOnTheScreen();
});

test("the backup's date and counts, and what it replaces, are shown before the question", async () => {
  await startOnBackupScreen();
  await tap("Restore a backup");
  expect(await screen.findByText("Made on 10 Mar 2026")).toBeOnTheScreen();
  expect(screen.getByLabelText("Quotes: 2 in the backup, 1 now")).toBeOnTheScreen();
  expect(screen.getByText(/Everything now in Tapeline is replaced/)).toBeOnTheScreen();
});

test("a restore replaces the current quotes", async () => {
  await startOnBackupScreen();
  await tap("Restore a backup");
  await tap("Replace with the backup");
  await expectHomeWith("Harbour Café");
  expect(screen.queryByText("Hill School")).toBeNull();
});

test("a restore rebuilds the notifications", async () => {
  const app = await startOnBackupScreen();
  await tap("Restore a backup");
  await tap("Replace with the backup");
  await expectHomeWith("Harbour Café");
  const expected = [{ date: new Date(2026, 2, 26, 9, 0), body: expect.stringContaining("Harbour Café") }];
  expect(await app.services.notifications.listScheduled()).toMatchObject(expected);
});

test("declining the restore keeps the current quotes", async () => {
  await startOnBackupScreen();
  await tap("Restore a backup");
  await screen.findByText("Restore this backup?");
  await tap("Close");
  await tap("Back");
  await expectHomeWith("Hill School");
});

test("checking a backup can be cancelled", async () => {
  const app = await startOnBackupScreen();
  const resumeReads = pauseReads(app.services.files);
  await tap("Restore a backup");
  await tap("Cancel");
  resumeReads();
  await waitUntilIdle();
  expect(screen.getByRole("button", { name: "Back up now" })).toBeOnTheScreen();
  expect(await app.services.files.listDirectory("storage")).toEqual(["data"]);
});

test("a truncated file is refused with the cause", async () => {
  await startOnBackupScreen(backupBytes.slice(0, 5000));
  await tap("Restore a backup");
  expect(await screen.findByText(/The backup is incomplete.*Nothing on this phone has changed/)).toBeOnTheScreen();
});

test("another file can be chosen after a refusal", async () => {
  const app = await startOnBackupScreen(strToU8("Not a backup"));
  app.services.files.queueFile({ name: "backup.zip", bytes: backupBytes });
  await tap("Restore a backup");
  await tap("Choose another file");
  expect(await screen.findByText("Restore this backup?")).toBeOnTheScreen();
});

test("a full disk is reported with the space that the restore needs", async () => {
  const app = await startOnBackupScreen();
  app.services.files.openWriter = () => Promise.reject(new Error("ENOSPC"));
  await tap("Restore a backup");
  expect(await screen.findByText(/needs about 1 MB free/)).toBeOnTheScreen();
});

test("a restore that fails at its last step reopens the current quotes", async () => {
  const { files } = (await startOnBackupScreen()).services;
  const { move } = files;
  files.move = (fromPath, toPath) =>
    fromPath === "storage/staging" ? Promise.reject(new Error("ENOSPC")) : move(fromPath, toPath);
  await tap("Restore a backup");
  await tap("Replace with the backup");
  await expectHomeWith("Hill School");
  expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
});
