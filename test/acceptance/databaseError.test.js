import { screen } from "@testing-library/react-native";
import { unzipSync } from "fflate";
import { createBackupBytes } from "../support/backup/archives";
import { createCompleteApp } from "../support/backup/completeData";
import { createTestApp } from "../support/createTestApp";
import { createTestServices } from "../support/createTestServices";
import { openRoute, renderApp } from "../support/renderApp";
import { tap } from "../support/user";

const UNREADABLE_BYTES = new Uint8Array(5000).fill(9);

async function startWithUnreadableDatabase() {
  const services = createTestServices();
  await services.files.writeBytes("storage/data/tapeline.db", UNREADABLE_BYTES);
  await renderApp({ services });
  return services;
}

async function restoreOverUnreadableDatabase() {
  const bytes = await createBackupBytes((await createCompleteApp()).app);
  const services = await startWithUnreadableDatabase();
  services.files.queueFile({ name: "backup.zip", bytes });
  await tap("Restore a backup");
  await tap("Restore");
  await screen.findByText("Backup restored");
  return services;
}

async function readSharedDatabase({ files, sharing }) {
  return unzipSync(await files.readBytes(sharing.shares[0].path))["tapeline.db"];
}

test("a database from a newer version asks for an update", async () => {
  const app = await createTestApp();
  await app.db.exec("PRAGMA user_version = 999");
  await renderApp(app);
  expect(screen.getByRole("heading", { name: "Update Tapeline" })).toBeOnTheScreen();
});

test("a full disk at start is named as the cause", async () => {
  const services = createTestServices();
  services.sqlite.openDatabase = () => Promise.reject(new Error("database or disk is full"));
  await renderApp({ services });
  expect(screen.getByRole("heading", { name: "Your phone is full" })).toBeOnTheScreen();
});

test("trying again opens the app once the cause is removed", async () => {
  const app = await createTestApp();
  const { user_version: version } = await app.db.getFirst("PRAGMA user_version");
  await app.db.exec("PRAGMA user_version = 999");
  await renderApp(app);
  await app.db.exec(`PRAGMA user_version = ${version}`);
  await tap("Try again");
  expect(await screen.findByRole("button", { name: "Settings" })).toBeOnTheScreen();
});

test("an unreadable database can be exported as it is", async () => {
  const services = await startWithUnreadableDatabase();
  expect(screen.getByRole("heading", { name: "Your data could not be opened" })).toBeOnTheScreen();
  await tap("Export a copy");
  expect(await readSharedDatabase(services)).toEqual(UNREADABLE_BYTES);
});

test("a database that opens but has a damaged page can be exported as it is", async () => {
  const { db, services } = await createTestApp();
  const { rootpage: pageNumber } = await db.getFirst("SELECT rootpage FROM sqlite_schema WHERE name = 'kitItems'");
  await db.close();
  const bytes = await services.files.readBytes("storage/data/tapeline.db");
  await services.files.writeBytes(
    "storage/data/tapeline.db",
    bytes.fill(1, (pageNumber - 1) * 4096, pageNumber * 4096),
  );
  await renderApp({ services });
  await openRoute("Backup");
  await tap("Back up now");
  await tap("Export a copy");
  expect(services.sharing.shares).toMatchObject([{ fileName: "Tapeline-recovery-2026-03-15.zip" }]);
});

test("a backup can be restored over an unreadable database", async () => {
  await restoreOverUnreadableDatabase();
  expect(await screen.findAllByRole("button", { name: /Harbour Café/ })).toHaveLength(2);
});

test("the database that a restore set aside can still be exported", async () => {
  const services = await restoreOverUnreadableDatabase();
  await openRoute("Backup");
  await tap("Set aside on 15 Mar 2026");
  await tap("Export a copy");
  expect(await readSharedDatabase(services)).toEqual(UNREADABLE_BYTES);
});

test("the database that a restore set aside is deleted when the user confirms", async () => {
  const services = await restoreOverUnreadableDatabase();
  await openRoute("Backup");
  await tap("Set aside on 15 Mar 2026");
  await tap("Delete");
  await tap("Delete");
  expect(screen.queryByText("Data set aside")).toBeNull();
  expect(await services.files.listDirectory("storage/preserved")).toEqual([]);
});
