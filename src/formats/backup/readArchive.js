import { AppError } from "../../domain/appError";
import { isMediaPath } from "../../domain/storagePaths";
import { DATABASE_NAME, decodeManifest, isDatabaseEntryName, MANIFEST_NAME, MAX_ENTRY_COUNT } from "./manifest";
import { findDirectory, readEntry, readFirstEntryName, visitEntries, ZipFormatError } from "./zipReader";

const MAX_MANIFEST_SIZE = 8 * 1024 * 1024;
// An absolute path, a drive letter, a backslash or a ".." segment.
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|\\|(^|\/)\.\.(\/|$)/i;

async function summarizeEntries(reader, directory, progress) {
  const summary = { manifestEntry: null, databaseEntries: new Map(), byteCount: 0, hasUnexpectedEntry: false };
  await visitEntries(reader, directory, async (entry) => {
    if (UNSAFE_PATH_PATTERN.test(entry.name)) throw new AppError("backup.refusals.unsafePath");
    if (entry.name === MANIFEST_NAME) summary.manifestEntry = entry;
    else if (isDatabaseEntryName(entry.name)) summary.databaseEntries.set(entry.name, entry);
    else if (!isMediaPath(entry.name)) summary.hasUnexpectedEntry = true;
    if (!entry.isStored) summary.hasUnexpectedEntry = true;
    summary.byteCount += entry.size;
    await progress.advance(0);
  });
  return summary;
}

async function readManifest(reader, entry) {
  if (!entry?.isStored || entry.size > MAX_MANIFEST_SIZE) {
    throw new ZipFormatError(`${MANIFEST_NAME} is missing, compressed or above ${MAX_MANIFEST_SIZE} bytes`);
  }
  const bytes = new Uint8Array(entry.size);
  let offset = 0;
  await readEntry(reader, entry, (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  return decodeManifest(bytes);
}

async function inspectArchive(reader, progress) {
  const directory = await findDirectory(reader);
  if (directory === null) throw new AppError("backup.refusals.truncated");
  if (directory.entryCount > MAX_ENTRY_COUNT) throw new ZipFormatError(`Too many entries: ${directory.entryCount}`);
  const { manifestEntry, databaseEntries, byteCount, hasUnexpectedEntry } = await summarizeEntries(
    reader,
    directory,
    progress,
  );
  // A newer format may hold other entries, so its version is read before they count as damage.
  const manifest = await readManifest(reader, manifestEntry);
  if (hasUnexpectedEntry || !databaseEntries.has(DATABASE_NAME) || byteCount > reader.size) {
    throw new ZipFormatError(`Entries of ${byteCount} bytes do not match formatVersion ${manifest.formatVersion}`);
  }
  progress.setTotal(byteCount - manifestEntry.size);
  return { directory, manifest, databaseEntries };
}

async function extractEntry(files, reader, entry, outputDirectory, progress) {
  const writer = await files.openWriter(`${outputDirectory}/${entry.name}`);
  try {
    await readEntry(reader, entry, async (bytes) => {
      await writer.write(bytes);
      await progress.advance(bytes.length);
    });
  } finally {
    await writer.close();
  }
}

/**
 * Verifies and extracts the backup at `archivePath`, and resolves to its manifest. `onDatabaseExtracted()` is awaited
 * before any photo is copied. A file that is not a whole backup rejects with an AppError that names the cause.
 */
export async function extractArchive(files, { archivePath, outputDirectory, onDatabaseExtracted }, progress) {
  const reader = await files.openReader(archivePath);
  try {
    if (reader.size > 0 && (await readFirstEntryName(reader)) !== MANIFEST_NAME) {
      throw new AppError("backup.refusals.foreign");
    }
    const { directory, manifest, databaseEntries } = await inspectArchive(reader, progress);
    for (const entry of databaseEntries.values()) await extractEntry(files, reader, entry, outputDirectory, progress);
    await onDatabaseExtracted();
    await visitEntries(reader, directory, async (entry) => {
      if (isMediaPath(entry.name)) await extractEntry(files, reader, entry, outputDirectory, progress);
    });
    return manifest;
  } catch (error) {
    throw error instanceof ZipFormatError ? new AppError("backup.refusals.damaged", {}, { cause: error }) : error;
  } finally {
    await reader.close();
  }
}
