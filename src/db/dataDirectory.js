// A restore builds a whole data directory beside the current one, then exchanges them with two renames. The second
// rename is the commit: until it has happened, recoverDataDirectory undoes the first.
import { DATA_DIRECTORY } from "../domain/storagePaths";

export const STAGING_DIRECTORY = "storage/staging";
const REPLACED_DIRECTORY = "storage/replaced";
const UNREADABLE_DIRECTORY = "storage/unreadable";
const PRESERVED_DIRECTORY = "storage/preserved";

/** Creates `directory`, excluded from iCloud. The exclusion covers its contents and follows it through a rename. */
export async function createPrivateDirectory(files, directory) {
  await files.createDirectory(directory);
  try {
    await files.excludeFromCloudBackup(directory);
  } catch (error) {
    // The user must still reach their data, for example on a full disk. The next start tries again.
    console.warn(`Could not exclude ${directory} from cloud backup`, error);
  }
}

/**
 * Returns the `filePath` of every file in the media directory of `dataDirectory`, whether or not a row
 * refers to it.
 */
export async function listMediaPaths(files, dataDirectory) {
  return (await files.listDirectory(`${dataDirectory}/media`)).map((name) => `media/${name}`);
}

/** Moves the previous data back if a restore was interrupted between its two renames. */
export async function recoverDataDirectory(files) {
  if (await files.exists(DATA_DIRECTORY)) return;
  for (const directory of [REPLACED_DIRECTORY, UNREADABLE_DIRECTORY]) {
    if (await files.exists(directory)) return files.move(directory, DATA_DIRECTORY);
  }
}

// Only valid while DATA_DIRECTORY exists: otherwise these directories hold the only copy of the data.
async function releasePreviousData({ files, clock, ids }) {
  await files.remove(REPLACED_DIRECTORY);
  if (await files.exists(UNREADABLE_DIRECTORY)) {
    await createPrivateDirectory(files, PRESERVED_DIRECTORY);
    await files.move(UNREADABLE_DIRECTORY, `${PRESERVED_DIRECTORY}/${clock.getNow().getTime()}-${ids.createId()}`);
  }
}

/** Makes the staging directory the data directory. No connection to either may be open. */
export async function commitStagingDirectory(services, { shouldPreserveCurrentData }) {
  const { files } = services;
  await recoverDataDirectory(files);
  if (await files.exists(DATA_DIRECTORY)) {
    await releasePreviousData(services);
    await files.move(DATA_DIRECTORY, shouldPreserveCurrentData ? UNREADABLE_DIRECTORY : REPLACED_DIRECTORY);
  }
  try {
    await files.move(STAGING_DIRECTORY, DATA_DIRECTORY);
  } catch (error) {
    // Android copies when a rename fails, and a partial copy would be treated as the committed data.
    await files.remove(DATA_DIRECTORY);
    throw error;
  }
}

/** Clears what a finished or interrupted restore left. Call it once the current database has opened. */
export async function cleanUpAfterRestore(services) {
  try {
    await releasePreviousData(services);
    await services.files.remove(STAGING_DIRECTORY);
  } catch (error) {
    console.warn("Could not remove the directories of an earlier restore", error);
  }
}

/** Returns `{ directory, preservedAt }` for each unreadable data directory that a restore replaced, newest first. */
export async function listPreservedDirectories(files) {
  const names = await files.listDirectory(PRESERVED_DIRECTORY);
  return names
    .map((name) => ({ directory: `${PRESERVED_DIRECTORY}/${name}`, preservedAt: Number.parseInt(name, 10) }))
    .sort((first, second) => second.preservedAt - first.preservedAt);
}
