import { insertRows } from "./rows";

/** `fields` is `{ id, jobId, filePath, thumbnailPath, width, height }`. The id also names the files. */
export function createPhoto(db, fields) {
  return insertRows(db, "photos", [{ ...fields, createdAt: db.getNow().getTime() }]);
}

export function getPhoto(db, id) {
  return db.getFirst("SELECT * FROM photos WHERE id = ?", [id]);
}

/** Returns the job's photos, oldest first. */
export function listJobPhotos(db, jobId) {
  return db.getAll("SELECT * FROM photos WHERE jobId = ? ORDER BY createdAt, rowid", [jobId]);
}

/** Returns the path of every file that the job's photos own, thumbnails included. */
export async function listJobPhotoFiles(db, jobId) {
  return (await listJobPhotos(db, jobId)).flatMap((photo) => [photo.filePath, photo.thumbnailPath]);
}

export function deletePhotoRow(db, id) {
  return db.run("DELETE FROM photos WHERE id = ?", [id]);
}
