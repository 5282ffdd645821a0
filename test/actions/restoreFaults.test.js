import { isDeepStrictEqual } from "node:util";
import { createBackup } from "../../src/actions/createBackup";
import { listPreservedDirectories } from "../../src/db/dataDirectory";
import { openDatabase } from "../../src/db/openDatabase";
import { createBackupBytes, restoreBackupBytes } from "../support/backup/archives";
import { createCompleteApp } from "../support/backup/completeData";
import { FAULT_MODES, runWithFault } from "../support/backup/faultInjection";
import { cloneServices, readStateAfterRestart, readStoredState } from "../support/backup/storedState";
import { createTestServices } from "../support/createTestServices";

// Each test runs a whole restore once for every one of its steps.
jest.setTimeout(300_000);

let current;
let backupBytes;

beforeAll(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  backupBytes = await createBackupBytes((await createCompleteApp()).app);
  current = (await createCompleteApp({ settings: { companyName: "Current", nextQuoteSeq: 41 } })).app;
  await current.services.files.writeBytes("storage/data/media/logo.png", Uint8Array.of(1, 2, 3));
});

const restoreBackup = (app) => restoreBackupBytes(app, backupBytes);

async function findDatabaseCopies({ files }, expectedBase64) {
  const directories = ["storage/data", ...(await listPreservedDirectories(files)).map(({ directory }) => directory)];
  const contents = await Promise.all(directories.map((directory) => files.readBase64(`${directory}/tapeline.db`)));
  return contents.filter((content) => content === expectedBase64);
}

test.each(FAULT_MODES)("a restore leaves the old or the new data when $mode at any step", async ({ isFatal }) => {
  const { services, steps } = await runWithFault(current, null, restoreBackup);
  const states = { old: await readStoredState(current), new: await readStateAfterRestart(services) };
  const outcomes = new Set();
  for (const [stepIndex, step] of steps.entries()) {
    const run = await runWithFault(current, { stepIndex, isFatal }, restoreBackup);
    const state = await readStateAfterRestart(run.services);
    outcomes.add(Object.keys(states).find((name) => isDeepStrictEqual(state, states[name])) ?? `mixed at ${step}`);
  }
  expect([...outcomes].sort()).toEqual(["new", "old"]);
});

test.each(FAULT_MODES)("a restore never loses an unreadable database when $mode at any step", async ({ isFatal }) => {
  const services = createTestServices();
  await services.files.writeBytes("storage/data/tapeline.db", new Uint8Array(5000).fill(9));
  const unreadableBase64 = await services.files.readBase64("storage/data/tapeline.db");
  const { steps } = await runWithFault({ services }, null, restoreBackup);
  for (const [stepIndex, step] of steps.entries()) {
    const run = await runWithFault({ services }, { stepIndex, isFatal }, restoreBackup);
    await readStateAfterRestart(run.services).catch(() => {});
    expect([step, (await findDatabaseCopies(run.services, unreadableBase64)).length]).toEqual([step, 1]);
  }
});

test("a restore succeeds after one that was killed at any step", async () => {
  const { services, steps } = await runWithFault(current, null, restoreBackup);
  const expectedState = await readStateAfterRestart(services);
  for (const stepIndex of steps.keys()) {
    const run = await runWithFault(current, { stepIndex, isFatal: true }, restoreBackup);
    const app = await restoreBackup({ services: run.services, db: await openDatabase(run.services) });
    expect(await readStoredState(app)).toEqual(expectedState);
    await app.db.close();
  }
});

test("a move that fails after copying part of the staged data leaves the old data", async () => {
  const services = cloneServices(current.services);
  const { move } = services.files;
  services.files.move = async (fromPath, toPath) => {
    if (fromPath !== "storage/staging") return move(fromPath, toPath);
    await services.files.writeBytes(`${toPath}/tapeline.db`, await services.files.readBytes(`${fromPath}/tapeline.db`));
    throw new Error("ENOSPC");
  };
  await expect(restoreBackup({ services, db: await openDatabase(services) })).rejects.toThrow("ENOSPC");
  expect(await readStateAfterRestart(services)).toEqual(await readStoredState(current));
});

test("a backup leaves no partial archive when the disk fills at any step", async () => {
  const { steps } = await runWithFault(current, null, createBackup);
  for (const [stepIndex, step] of steps.slice(0, -1).entries()) {
    const { services } = await runWithFault(current, { stepIndex, isFatal: false }, createBackup);
    expect([step, await services.files.listDirectory("cache/temp")]).toEqual([step, []]);
  }
});
