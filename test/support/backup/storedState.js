import { cpSync } from "node:fs";
import { cleanUpStorage } from "../../../src/actions/cleanUpStorage";
import { openDatabase } from "../../../src/db/openDatabase";
import { DATA_DIRECTORY } from "../../../src/domain/storagePaths";
import { createTestServices } from "../createTestServices";
import { createTemporaryDirectory } from "../services/temporaryDirectories";

/** Returns `{ rows, media }`: every row by table, and the content of every media file by name. */
export async function readStoredState({ db, services: { files } }) {
  const state = { rows: {}, media: {} };
  const tables = await db.getAll(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' AND name <> 'padding'",
  );
  for (const { name } of tables) state.rows[name] = await db.getAll(`SELECT * FROM ${name} ORDER BY 1, 2`);
  for (const name of await files.listDirectory(`${DATA_DIRECTORY}/media`)) {
    state.media[name] = await files.readBase64(`${DATA_DIRECTORY}/media/${name}`);
  }
  return JSON.parse(JSON.stringify(state));
}

/** Returns the stored state after the app has started again on a later day and cleaned up. */
export async function readStateAfterRestart(services) {
  const db = await openDatabase(services);
  const laterServices = { ...services, clock: { getNow: () => new Date(2100, 0, 1) } };
  await cleanUpStorage({ db, services: laterServices });
  const state = await readStoredState({ db, services });
  await db.close();
  return state;
}

/** Returns services on a copy of the files of `services`, with sequential ids so that two runs give equal rows. */
export function cloneServices(services) {
  const rootDirectory = createTemporaryDirectory();
  cpSync(services.rootDirectory, rootDirectory, { recursive: true });
  let idCount = 0;
  return { ...createTestServices({ rootDirectory }), ids: { createId: () => `id-${++idCount}` } };
}
