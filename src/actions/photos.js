import { getJob } from "../db/jobs";
import { createPhoto, deletePhotoRow } from "../db/photos";
import { getSettings, updateSettings } from "../db/settings";
import { AppError, isStorageFullError } from "../domain/appError";
import { MAX_PHOTO_SIZE, THUMBNAIL_SIZE } from "../domain/photoLimits";
import { createMediaPath, getStoragePath } from "../domain/storagePaths";
import { deleteUnreferencedFiles } from "./mediaFiles";

async function copyImage(images, uri, filePath, maxSize) {
  try {
    return await images.importImage(uri, { path: getStoragePath(filePath), maxSize, format: "jpeg" });
  } catch (error) {
    throw isStorageFullError(error) ? error : new AppError("photoErrors.unreadable", {}, { cause: error });
  }
}

/** Stores the picked image at `uri` as a photo of the job, and resolves to its id. A failure leaves no file. */
export async function importPhoto(app, uri, jobId) {
  const { images, files } = app.services;
  const id = app.db.createId();
  const filePath = createMediaPath(id, "jpg");
  const thumbnailPath = createMediaPath(`${id}-thumbnail`, "jpg");
  try {
    const { width, height } = await copyImage(images, uri, filePath, MAX_PHOTO_SIZE);
    await copyImage(images, files.getUri(getStoragePath(filePath)), thumbnailPath, THUMBNAIL_SIZE);
    await createPhoto(app.db, { id, jobId, filePath, thumbnailPath, width, height });
    return id;
  } catch (error) {
    await deleteUnreferencedFiles(app, [filePath, thumbnailPath]);
    throw error;
  } finally {
    await images.discardPickedImage(uri);
  }
}

function setPendingTarget(db, { jobId = null, measurementId = null }) {
  const changes = { pendingPhotoJobId: jobId, pendingPhotoMeasurementId: measurementId };
  return updateSettings(db, changes, { isHousekeeping: true });
}

// A stale target is harmless, since it is used only with a pending photo. A failure here must not hide the result.
function clearPendingTarget(db) {
  return setPendingTarget(db, {}).catch(() => {});
}

/**
 * Opens `source` ("camera" or "gallery") and imports the result into `jobId`.
 * Resolves to `{ status: "added", photoId }`, `{ status: "cancelled" }` or `{ status: "denied" }`.
 */
export async function addPhotoFromSource(app, source, { jobId, measurementId }) {
  const { images } = app.services;
  // Android may kill the app while the camera or the gallery is open.
  await setPendingTarget(app.db, { jobId, measurementId });
  try {
    const result = await (source === "camera" ? images.takePhoto() : images.pickImage());
    if (result.status !== "picked") return result;
    return { status: "added", photoId: await importPhoto(app, result.uri, jobId) };
  } finally {
    await clearPendingTarget(app.db);
  }
}

/**
 * Imports a photo that was taken while Android had killed the app.
 * Resolves to `{ photoId, measurementId }` or null.
 */
export async function recoverPendingPhoto(app) {
  const { images } = app.services;
  const { pendingPhotoJobId: jobId, pendingPhotoMeasurementId: measurementId } = await getSettings(app.db);
  if (!jobId) return null;
  try {
    const uri = await images.getPendingPhoto();
    if (!uri) return null;
    if (await getJob(app.db, jobId)) return { photoId: await importPhoto(app, uri, jobId), measurementId };
    await images.discardPickedImage(uri);
    return null;
  } finally {
    await clearPendingTarget(app.db);
  }
}

export async function deletePhoto(app, photo) {
  await deletePhotoRow(app.db, photo.id);
  await deleteUnreferencedFiles(app, [photo.filePath, photo.thumbnailPath]);
}
