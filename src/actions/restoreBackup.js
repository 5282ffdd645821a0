import { countRecords, recordBackup } from "../db/backups";
import { runOnDatabaseFile } from "../db/databaseFile";
import { commitStagingDirectory, createPrivateDirectory, STAGING_DIRECTORY } from "../db/dataDirectory";
import { getSettings, updateSettings } from "../db/settings";
import { AppError } from "../domain/appError";
import { DATABASE_PATH, TEMP_DIRECTORY } from "../domain/storagePaths";
import { DATABASE_NAME } from "../formats/backup/manifest";
import { extractArchive } from "../formats/backup/readArchive";
import { createProgressTracker } from "./progressTracker";
import { verifyBackupDatabase } from "./verifyBackupDatabase";

const ARCHIVE_COPY_PATH = `${TEMP_DIRECTORY}/restore.zip`;
const STAGED_DATABASE_PATH = `${STAGING_DIRECTORY}/${DATABASE_NAME}`;

/** Resolves to the file that the user picked, or to null. */
export function pickBackupFile({ services }) {
  // Messaging apps and cloud drives label a ZIP in different ways, and the content is checked in any case.
  return services.files.pickFile({ mimeTypes: ["*/*"] });
}

export function discardStagedRestore({ services }) {
  return services.files.remove(STAGING_DIRECTORY);
}

/** Resolves to whether any file is absent. Only those that were already missing at the time of the backup may be. */
async function checkStagedFiles(files, filePaths, manifest, progress) {
  const declaredPaths = new Set(manifest.missingFiles ?? filePaths);
  let hasMissingFiles = false;
  for (const filePath of filePaths) {
    if (!(await files.exists(`${STAGING_DIRECTORY}/${filePath}`))) {
      if (!declaredPaths.has(filePath)) throw new AppError("backup.refusals.missingFile");
      hasMissingFiles = true;
    }
    await progress.advance(0);
  }
  return hasMissingFiles;
}

async function stageArchive(services, progress) {
  const { files } = services;
  await createPrivateDirectory(files, STAGING_DIRECTORY);
  let database;
  async function onDatabaseExtracted() {
    database = await verifyBackupDatabase(services, STAGED_DATABASE_PATH);
  }
  const manifest = await extractArchive(
    files,
    { archivePath: ARCHIVE_COPY_PATH, outputDirectory: STAGING_DIRECTORY, onDatabaseExtracted },
    progress,
  );
  const hasMissingFiles = await checkStagedFiles(files, database.filePaths, manifest, progress);
  return { createdAt: manifest.createdAt, counts: database.counts, hasMissingFiles };
}

async function describeCurrentData(db) {
  const unreadableData = { currentCounts: null, hasCurrentData: false };
  if (!db) return unreadableData;
  try {
    return { currentCounts: await countRecords(db), hasCurrentData: (await getSettings(db)).currency !== null };
  } catch {
    // A database can open and still be damaged. It is then set aside like one that does not open.
    return unreadableData;
  }
}

/**
 * Extracts and verifies `pickedFile` beside the current data, which it does not touch. Resolves to the staged restore
 * `{ createdAt, counts, hasMissingFiles, currentCounts, hasCurrentData }`. `currentCounts` is null if the current data
 * is unreadable, and `hasCurrentData` is false then and before setup. `taskOptions` is `{ signal, onProgress(percent) }`.
 */
export async function stageRestore({ db, services }, pickedFile, taskOptions) {
  const { files } = services;
  await files.remove(STAGING_DIRECTORY);
  await files.remove(ARCHIVE_COPY_PATH);
  try {
    await pickedFile.copyTo(ARCHIVE_COPY_PATH);
    const backup = await stageArchive(services, createProgressTracker(taskOptions));
    return { ...backup, ...(await describeCurrentData(db)) };
  } catch (error) {
    await files.remove(STAGING_DIRECTORY);
    throw error;
  } finally {
    await files.remove(ARCHIVE_COPY_PATH);
  }
}

async function readCurrentQuoteSequence(services, isCurrentDataUnreadable) {
  if (!(await services.files.exists(DATABASE_PATH))) return 1;
  try {
    return (await runOnDatabaseFile(services, DATABASE_PATH, getSettings)).nextQuoteSeq ?? 1;
  } catch (error) {
    if (isCurrentDataUnreadable) return 1;
    throw error;
  }
}

/** Replaces the current data with `stagedRestore`. The app's database must be closed, and opened again afterwards. */
export async function commitRestore({ services }, stagedRestore) {
  const isCurrentDataUnreadable = stagedRestore.currentCounts === null;
  const currentSequence = await readCurrentQuoteSequence(services, isCurrentDataUnreadable);
  await runOnDatabaseFile(services, STAGED_DATABASE_PATH, async (db) => {
    // Customers hold quotes with the numbers issued since the backup, so those are never issued again.
    const nextQuoteSeq = Math.max((await getSettings(db)).nextQuoteSeq, currentSequence);
    await updateSettings(db, { nextQuoteSeq, pendingPhotoJobId: null, pendingPhotoMeasurementId: null });
    await recordBackup(db, stagedRestore.createdAt);
  });
  await commitStagingDirectory(services, { shouldPreserveCurrentData: isCurrentDataUnreadable });
}
