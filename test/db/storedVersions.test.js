import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { createQuoteDocument } from "../../src/actions/quoteDocument";
import { MIGRATIONS } from "../../src/db/migrations";
import { openDatabase } from "../../src/db/openDatabase";
import { getQuote } from "../../src/db/quotes";
import { FORMAT_VERSION } from "../../src/formats/backup/manifest";
import { restoreBackupBytes } from "../support/backup/archives";
import { readStoredState } from "../support/backup/storedState";
import { createTestApp } from "../support/createTestApp";
import { createTestServices } from "../support/createTestServices";
import { createDraftFixture } from "../support/quoteFixtures";

const FIXTURE_DIRECTORY = join(__dirname, "../fixtures/data");
const fixtureNames = readdirSync(FIXTURE_DIRECTORY);

const readFixture = (name) => new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, name)));
const readSchema = (db) => db.getAll("SELECT name, sql FROM sqlite_schema ORDER BY name");

async function openStoredDatabase(name) {
  const services = createTestServices();
  await services.files.writeBytes("storage/data/tapeline.db", readFixture(name));
  return { db: await openDatabase(services), services };
}

async function restoreStoredBackup(name) {
  return restoreBackupBytes(await createTestApp({ settings: null }), readFixture(name));
}

async function getSentQuote(db) {
  return getQuote(db, (await db.getFirst("SELECT id FROM quotes WHERE number = 'Q-2026-0001'")).id);
}

test("the current backup format and schema have a stored backup", () => {
  expect(fixtureNames).toContain(`format-${FORMAT_VERSION}-schema-${MIGRATIONS.length}.zip`);
});

test("the stored database of the current schema has rows in every table", async () => {
  const { rows } = await readStoredState(await openStoredDatabase(`schema-${MIGRATIONS.length}.db`));
  expect(Object.keys(rows).filter((table) => rows[table].length === 0)).toEqual([]);
});

describe.each(fixtureNames.filter((name) => name.endsWith(".db")))("the stored database %s", (name) => {
  test("migrates to the schema of a new install, so no released migration has been edited", async () => {
    const { db } = await openStoredDatabase(name);
    expect(await readSchema(db)).toEqual(await readSchema(await openDatabase(createTestServices())));
  });

  test("keeps its sent quote", async () => {
    const { db } = await openStoredDatabase(name);
    expect(await getSentQuote(db)).toMatchObject({ customerName: "Harbour Café", totalAmount: "14143.2" });
  });

  test("continues its quote numbers", async () => {
    const app = await openStoredDatabase(name);
    expect((await getQuote(app.db, await createDraftFixture(app))).number).toBe("Q-2026-0003");
  });
});

describe.each(fixtureNames.filter((name) => name.endsWith(".zip")))("the stored backup %s", (name) => {
  test("restores its logo and photos", async () => {
    const { media } = await readStoredState(await restoreStoredBackup(name));
    expect(Object.keys(media)).toEqual(expect.arrayContaining(["logo.png", "balcony.jpg", "sent-photo.jpg"]));
  });

  test("restores a sent quote that still prints", async () => {
    const app = await restoreStoredBackup(name);
    const { html } = await createQuoteDocument(app, (await getSentQuote(app.db)).id);
    expect(html).toContain("14,143.20");
  });
});
