import fc from "fast-check";
import { strToU8, zipSync } from "fflate";
import { createBackupBytes, editArchive, editArchivedDatabase, stageBackupBytes } from "../support/backup/archives";
import { createCompleteApp } from "../support/backup/completeData";
import { readStoredState } from "../support/backup/storedState";

let app;
let initialState;
let backupBytes;

beforeAll(async () => {
  app = (await createCompleteApp()).app;
  initialState = await readStoredState(app);
  backupBytes = await createBackupBytes(app);
});

const setEntry = (name, bytes) => editArchive(backupBytes, (entries) => ({ ...entries, [name]: bytes }));
const removeEntry = (name) => editArchive(backupBytes, ({ [name]: removedEntry, ...entries }) => entries);
const editDatabase = (sql) => editArchivedDatabase(backupBytes, sql);

function flipByte(offset) {
  const bytes = backupBytes.slice();
  bytes[offset] ^= 0xff;
  return bytes;
}

function overwriteDatabasePage() {
  return editArchive(backupBytes, (entries) => ({
    ...entries,
    "tapeline.db": entries["tapeline.db"].fill(1, 8192, 12288),
  }));
}

const ESCAPING_SNAPSHOT_SQL = `
  DROP TRIGGER lockQuoteSnapshotUpdate;
  UPDATE quoteSnapshots SET content = json_set(content, '$.photos[0].filePath', '../../secret.jpg')`;

test.each([
  ["an empty file", "truncated", () => new Uint8Array(0)],
  ["half of a backup", "truncated", () => backupBytes.slice(0, backupBytes.length / 2)],
  ["a backup without its last byte", "truncated", () => backupBytes.slice(0, -1)],
  ["a PDF", "foreign", () => strToU8("%PDF-1.4 ".repeat(100))],
  ["another app's ZIP", "foreign", () => zipSync({ "notes.txt": strToU8("text") })],
  ["a changed byte in the database", "damaged", () => flipByte(20_000)],
  ["a changed byte in a photo", "damaged", () => flipByte(Buffer.from(backupBytes).lastIndexOf("JFIF"))],
  ["a manifest that is not JSON", "damaged", () => setEntry("tapeline-backup.json", strToU8("{"))],
  ["a manifest without a date", "damaged", () => setEntry("tapeline-backup.json", strToU8('{"formatVersion":1}'))],
  ["an unknown entry", "damaged", () => setEntry("script.js", strToU8("text"))],
  ["a backup without a database", "damaged", () => removeEntry("tapeline.db")],
  ["an empty database", "damaged", () => setEntry("tapeline.db", new Uint8Array(0))],
  ["a database that is not SQLite", "damaged", () => setEntry("tapeline.db", strToU8("text ".repeat(900)))],
  ["a corrupt database with a valid checksum", "damaged", overwriteDatabasePage],
  ["a database without a column", "damaged", () => editDatabase("ALTER TABLE customers DROP COLUMN note")],
  ["a database with a dangling reference", "damaged", () => editDatabase("DELETE FROM customers")],
  ["a database without settings", "damaged", () => editDatabase("DELETE FROM settings")],
  ["a backup that lost a photo", "missingFile", () => removeEntry("media/terrace.jpg")],
  ["a newer format", "newer", () => setEntry("tapeline-backup.json", strToU8('{"formatVersion":999}'))],
  ["a newer database", "newer", () => editDatabase("PRAGMA user_version = 999")],
  ["an entry in the parent directory", "unsafePath", () => setEntry("../data/tapeline.db", strToU8("text"))],
  ["an entry that leaves media", "unsafePath", () => setEntry("media/../../data/media/logo.png", strToU8("text"))],
  ["an entry with an absolute path", "unsafePath", () => setEntry("/storage/data/tapeline.db", strToU8("text"))],
  ["an entry with backslashes", "unsafePath", () => setEntry("media\\..\\..\\a.jpg", strToU8("text"))],
  ["a logo outside the data", "unsafePath", () => editDatabase("UPDATE settings SET logoPath = '../../logo.png'")],
  ["a logo that is the database", "unsafePath", () => editDatabase("UPDATE settings SET logoPath = 'tapeline.db'")],
  ["a sent quote's photo outside the data", "unsafePath", () => editDatabase(ESCAPING_SNAPSHOT_SQL)],
])("%s is refused as %s, and the current data is untouched", async (description, cause, createBytes) => {
  const staging = stageBackupBytes(app, await createBytes());
  await expect(staging).rejects.toMatchObject({ messageKey: `backup.refusals.${cause}` });
  expect(await readStoredState(app)).toEqual(initialState);
  expect(await app.services.files.listDirectory("storage")).toEqual(["data"]);
});

test("a changed byte in the ZIP's own records is either refused with a cause or harmless", async () => {
  const directoryOffset = Buffer.from(backupBytes).indexOf("PK\x01\x02");
  const offsets = fc.oneof(fc.nat(250), fc.integer({ min: directoryOffset, max: backupBytes.length - 1 }));
  await fc.assert(
    fc.asyncProperty(offsets, async (offset) => {
      const outcome = await stageBackupBytes(app, flipByte(offset)).then(
        ({ counts, hasMissingFiles }) => `${counts.quotes} quotes, missing files: ${hasMissingFiles}`,
        (error) => error.messageKey ?? error.message,
      );
      expect(outcome).toMatch(/^backup\.refusals\.|^2 quotes, missing files: false$/);
    }),
    { seed: 27, numRuns: 150 },
  );
});
