import { listMediaPaths } from "../db/dataDirectory";
import { listReferencedFiles } from "../db/mediaFiles";
import { DATA_DIRECTORY, TEMP_DIRECTORY } from "../domain/storagePaths";
import { deleteUnreferencedFiles } from "./mediaFiles";

// A younger file may be a photo whose row is not yet written, or a shared file that another app is still reading.
const MIN_FILE_AGE_MS = 24 * 60 * 60 * 1000;

async function isFileStale({ files, clock }, path) {
  return clock.getNow().getTime() - (await files.getModifiedAt(path)) > MIN_FILE_AGE_MS;
}

async function deleteStaleTemporaryFiles(services) {
  for (const name of await services.files.listDirectory(TEMP_DIRECTORY)) {
    const path = `${TEMP_DIRECTORY}/${name}`;
    if (await isFileStale(services, path)) await services.files.remove(path);
  }
}

async function deleteOrphanMedia(app) {
  const referencedPaths = new Set(await listReferencedFiles(app.db));
  for (const filePath of await listMediaPaths(app.services.files, DATA_DIRECTORY)) {
    if (!referencedPaths.has(filePath) && (await isFileStale(app.services, `${DATA_DIRECTORY}/${filePath}`))) {
      await deleteUnreferencedFiles(app, [filePath]);
    }
  }
}

/** Deletes temporary files, and media files that an interrupted write left without a row, once they are a day old. */
export async function cleanUpStorage(app) {
  await deleteStaleTemporaryFiles(app.services);
  await deleteOrphanMedia(app);
}
