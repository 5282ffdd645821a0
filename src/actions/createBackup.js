import { runOnDatabaseFile } from "../db/databaseFile";
import { listMediaPaths } from "../db/dataDirectory";
import { listReferencedFiles } from "../db/mediaFiles";
import { toCalendarDate } from "../domain/calendarDate";
import { getStoragePath, isMediaPath, TEMP_DIRECTORY } from "../domain/storagePaths";
import { DATABASE_NAME, isDatabaseEntryName } from "../formats/backup/manifest";
import { writeArchive } from "../formats/backup/writeArchive";
import { createProgressTracker } from "./progressTracker";

const ARCHIVE_PREFIX = "Tapeline-";
const DATABASE_COPY_PATH = `${TEMP_DIRECTORY}/backup.db`;

// An earlier archive is as large as the new one, and the phone may not have room for both.
async function deleteEarlierArchives(files) {
  for (const name of await files.listDirectory(TEMP_DIRECTORY)) {
    if (name.startsWith(ARCHIVE_PREFIX) && name.endsWith(".zip")) await files.remove(`${TEMP_DIRECTORY}/${name}`);
  }
}

async function writeTemporaryArchive(files, { title, manifest, sources }, progress) {
  const archivePath = `${TEMP_DIRECTORY}/${ARCHIVE_PREFIX}${title}-${toCalendarDate(manifest.createdAt)}.zip`;
  try {
    await writeArchive(files, { archivePath, manifest, sources }, progress);
  } catch (error) {
    await files.remove(archivePath);
    throw error;
  }
  return archivePath;
}

async function collectMediaSources(services, progress) {
  const mediaSources = [];
  const missingFiles = [];
  for (const filePath of await runOnDatabaseFile(services, DATABASE_COPY_PATH, listReferencedFiles)) {
    const path = getStoragePath(filePath);
    if (await services.files.exists(path)) mediaSources.push({ name: filePath, path });
    else missingFiles.push(filePath);
    await progress.advance(0);
  }
  return { mediaSources, missingFiles };
}

/**
 * Writes a backup to a temporary file, and resolves to `{ archivePath, createdAt, hasMissingFiles }`.
 * `taskOptions` is `{ signal, onProgress(percent) }`.
 */
export async function createBackup({ db, services, format }, taskOptions) {
  const { files } = services;
  const progress = createProgressTracker(taskOptions);
  const createdAt = db.getNow().getTime();
  await deleteEarlierArchives(files);
  await files.remove(DATABASE_COPY_PATH);
  try {
    await db.copyTo(DATABASE_COPY_PATH);
    const { mediaSources, missingFiles } = await collectMediaSources(services, progress);
    const content = {
      title: format.t("backup.fileNames.backup"),
      manifest: { createdAt, missingFiles },
      sources: [{ name: DATABASE_NAME, path: DATABASE_COPY_PATH }, ...mediaSources],
    };
    const archivePath = await writeTemporaryArchive(files, content, progress);
    return { archivePath, createdAt, hasMissingFiles: missingFiles.length > 0 };
  } finally {
    await files.remove(DATABASE_COPY_PATH);
  }
}

/**
 * Archives the files of a data `directory` byte for byte, without opening its database.
 * Resolves to `{ archivePath }`.
 */
export async function createRawBackup({ services, format }, directory, taskOptions) {
  const { files } = services;
  await deleteEarlierArchives(files);
  const databaseNames = (await files.listDirectory(directory)).filter(isDatabaseEntryName);
  const mediaNames = await listMediaPaths(files, directory);
  const content = {
    title: format.t("backup.fileNames.raw"),
    manifest: { createdAt: services.clock.getNow().getTime(), missingFiles: null },
    sources: [...databaseNames, ...mediaNames.filter(isMediaPath)].map((name) => ({
      name,
      path: `${directory}/${name}`,
    })),
  };
  return { archivePath: await writeTemporaryArchive(files, content, createProgressTracker(taskOptions)) };
}

export function shareBackup({ services, format }, archivePath) {
  return services.sharing.shareFile({
    path: archivePath,
    mimeType: "application/zip",
    title: format.t("backup.shareTitle"),
  });
}
