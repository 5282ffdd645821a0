import { isFileReferenced } from "../db/mediaFiles";
import { getStoragePath } from "../domain/storagePaths";

/** Deletes each of `filePaths` that no row refers to. Call it after the transaction that removed the rows. */
export async function deleteUnreferencedFiles({ db, services }, filePaths) {
  for (const filePath of filePaths.filter(Boolean)) {
    if (!(await isFileReferenced(db, filePath))) await services.files.remove(getStoragePath(filePath));
  }
}

export async function readMediaDataUri({ services }, filePath) {
  const mimeType = filePath.endsWith(".png") ? "image/png" : "image/jpeg";
  return `data:${mimeType};base64,${await services.files.readBase64(getStoragePath(filePath))}`;
}
