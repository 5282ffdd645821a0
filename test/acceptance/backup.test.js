import { screen } from "@testing-library/react-native";
import { unzipSync } from "fflate";
import { recordBackup } from "../../src/db/backups";
import { createCustomer } from "../../src/db/customers";
import { createCompleteApp } from "../support/backup/completeData";
import { pauseReads } from "../support/backup/faultInjection";
import { createTestApp } from "../support/createTestApp";
import { openRoute, renderApp } from "../support/renderApp";
import { doubleTap, tap, waitUntilIdle } from "../support/user";

async function openBackupScreen(app) {
  await renderApp(app);
  await openRoute("Backup");
}

async function createAppChangedOn(date) {
  const app = await createTestApp({ now: date });
  await createCustomer(app.db, { name: "Harbour Café" });
  app.services.clock.setNow(new Date(2026, 2, 15, 10, 0));
  return app;
}

test("a backup reaches the share sheet as one ZIP with the photos", async () => {
  const { app } = await createCompleteApp();
  await openBackupScreen(app);
  await tap("Back up now");
  await screen.findByText("Did you save the backup?");
  const { shares } = app.services.sharing;
  expect(shares).toMatchObject([{ fileName: "Tapeline-backup-2026-03-15.zip", mimeType: "application/zip" }]);
  expect(Object.keys(unzipSync(await app.services.files.readBytes(shares[0].path)))).toContain("media/balcony.jpg");
});

test("Settings shows the date of a backup that the user saved", async () => {
  await renderApp();
  await tap("Settings");
  await tap("No backup yet");
  await tap("Back up now");
  await tap("Yes, it is saved");
  await tap("Back");
  expect(await screen.findByRole("button", { name: "Last backup: 15 Mar 2026" })).toBeOnTheScreen();
});

test("a backup that the user did not save does not count", async () => {
  await openBackupScreen();
  await tap("Back up now");
  await tap("Not now");
  expect(screen.getByText("No backup yet")).toBeOnTheScreen();
});

test("the share sheet can be opened again without a new backup", async () => {
  const app = await createTestApp();
  await openBackupScreen(app);
  await tap("Back up now");
  await tap("Choose where to save it");
  expect(app.services.sharing.shares).toHaveLength(2);
});

test("a double tap makes one backup", async () => {
  const app = await createTestApp();
  await openBackupScreen(app);
  await doubleTap("Back up now");
  await screen.findByText("Did you save the backup?");
  expect(app.services.sharing.shares).toHaveLength(1);
});

test("a backup shows its progress and can be cancelled", async () => {
  const { app } = await createCompleteApp();
  await openBackupScreen(app);
  const resumeReads = pauseReads(app.services.files);
  await tap("Back up now");
  expect(await screen.findByRole("progressbar", { name: "Making your backup" })).toBeOnTheScreen();
  await tap("Cancel");
  resumeReads();
  await waitUntilIdle();
  expect(screen.queryByRole("progressbar")).toBeNull();
  expect(app.services.sharing.shares).toEqual([]);
});

test("the user is told when photos were missing from the phone", async () => {
  const { app } = await createCompleteApp();
  await app.services.files.remove("storage/data/media/terrace.jpg");
  await openBackupScreen(app);
  await tap("Back up now");
  expect(await screen.findByText(/Some photos were no longer on this phone/)).toBeOnTheScreen();
});

test("a backup on a full disk says so", async () => {
  const app = await createTestApp();
  await openBackupScreen(app);
  app.services.files.openWriter = () => Promise.reject(new Error("ENOSPC"));
  await tap("Back up now");
  expect(await screen.findByText("Storage full, not saved")).toBeOnTheScreen();
});

test("the Backup screen names the first change that the last backup lacks", async () => {
  const app = await createTestApp();
  await recordBackup(app.db, new Date(2026, 1, 1).getTime());
  await createCustomer(app.db, { name: "Harbour Café" });
  await openBackupScreen(app);
  expect(screen.getByText("What you have done since 15 Mar 2026 is only on this phone.")).toBeOnTheScreen();
});

describe("the reminder on Home", () => {
  test("is absent 29 days after the first change", async () => {
    await renderApp(await createAppChangedOn(new Date(2026, 1, 14)));
    expect(screen.queryByText("Time for a backup")).toBeNull();
  });

  test("appears after 30 days", async () => {
    await renderApp(await createAppChangedOn(new Date(2026, 1, 13)));
    expect(screen.getByText("Time for a backup")).toBeOnTheScreen();
  });

  test("is hidden once a backup is saved", async () => {
    await renderApp(await createAppChangedOn(new Date(2026, 1, 13)));
    await tap("Back up now");
    await tap("Yes, it is saved");
    expect(screen.queryByText("Time for a backup")).toBeNull();
  });

  test("stays dismissed after a restart", async () => {
    const app = await renderApp(await createAppChangedOn(new Date(2026, 1, 13)));
    await tap("Not now");
    screen.unmount();
    await renderApp(app);
    expect(screen.queryByText("Time for a backup")).toBeNull();
  });
});
