import { strFromU8, unzipSync } from "fflate";
import { createBackup, createRawBackup } from "../../src/actions/createBackup";
import { writeArchive } from "../../src/formats/backup/writeArchive";
import { createBackupBytes, stageBackupBytes } from "../support/backup/archives";
import { createCompleteApp } from "../support/backup/completeData";
import { createTestApp } from "../support/createTestApp";

const LARGE_PHOTO = new Uint8Array(3_000_000).fill(7);

function recordChunkSizes(files) {
  const chunkSizes = [];
  const { openWriter } = files;
  files.openWriter = async (path) => {
    const writer = await openWriter(path);
    return { ...writer, write: (bytes) => chunkSizes.push(bytes.length) && writer.write(bytes) };
  };
  return chunkSizes;
}

test("a backup holds the manifest, the database and every referenced file", async () => {
  const { app } = await createCompleteApp();
  await app.services.files.writeBytes("storage/data/media/orphan.jpg", new Uint8Array(3));
  expect(Object.keys(unzipSync(await createBackupBytes(app)))).toEqual([
    "tapeline-backup.json",
    "tapeline.db",
    "media/balcony-thumbnail.jpg",
    "media/balcony.jpg",
    "media/logo.png",
    "media/sent-photo.jpg",
    "media/terrace-thumbnail.jpg",
    "media/terrace.jpg",
  ]);
});

test("a missing photo is listed in the manifest and does not stop the backup", async () => {
  const { app } = await createCompleteApp();
  await app.services.files.remove("storage/data/media/terrace.jpg");
  const manifest = JSON.parse(strFromU8(unzipSync(await createBackupBytes(app))["tapeline-backup.json"]));
  expect(manifest).toEqual({ formatVersion: 1, createdAt: 1773558000000, missingFiles: ["media/terrace.jpg"] });
});

test("only the newest archive stays in the temporary directory", async () => {
  const app = await createTestApp();
  await createBackup(app);
  app.services.clock.setNow(new Date(2026, 2, 16));
  await createBackup(app);
  expect(await app.services.files.listDirectory("cache/temp")).toEqual(["Tapeline-backup-2026-03-16.zip"]);
});

test("backup and restore write a large photo in chunks of at most 256 KB", async () => {
  const { app } = await createCompleteApp();
  await app.services.files.writeBytes("storage/data/media/terrace.jpg", LARGE_PHOTO);
  const chunkSizes = recordChunkSizes(app.services.files);
  await stageBackupBytes(app, await createBackupBytes(app));
  expect(Math.max(...chunkSizes)).toBe(262_144);
});

test("progress rises to 100 without repeating a value", async () => {
  const { app } = await createCompleteApp();
  await app.services.files.writeBytes("storage/data/media/terrace.jpg", LARGE_PHOTO);
  const percents = [];
  await createBackup(app, { onProgress: (percent) => percents.push(percent) });
  expect(percents.length).toBeGreaterThan(10);
  expect(percents).toEqual([...new Set(percents)].sort((first, second) => first - second));
  expect(percents.at(-1)).toBe(100);
});

test("a cancelled backup leaves no file", async () => {
  const { app } = await createCompleteApp();
  const controller = new AbortController();
  const backup = createBackup(app, { signal: controller.signal, onProgress: () => controller.abort() });
  await expect(backup).rejects.toThrow("aborted");
  expect(await app.services.files.listDirectory("cache/temp")).toEqual([]);
});

test("an archive of 100 000 files is refused before anything is written", async () => {
  const sources = new Array(100_000).fill({ name: "media/a.jpg", path: "storage/data/media/a.jpg" });
  await expect(writeArchive({}, { sources })).rejects.toMatchObject({ messageKey: "backup.tooManyFiles" });
});

test("a raw backup copies an unreadable database byte for byte", async () => {
  const app = await createTestApp();
  await app.services.files.writeBytes("storage/other/tapeline.db", Uint8Array.of(1, 2, 3));
  await app.services.files.writeBytes("storage/other/media/a.jpg", Uint8Array.of(4));
  const { archivePath } = await createRawBackup(app, "storage/other");
  expect(unzipSync(await app.services.files.readBytes(archivePath))).toMatchObject({
    "tapeline.db": Uint8Array.of(1, 2, 3),
    "media/a.jpg": Uint8Array.of(4),
  });
});
