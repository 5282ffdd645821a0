// An annotated photo is `{ photo, annotations, measurements }`: all that is needed to draw it.
// `measurements` holds only the linked ones, so that editing another does not redraw the photo.

import { listJobPhotoMeasurements, listPhotoMeasurements } from "./measurements";
import { listJobAnnotations, listPhotoAnnotations } from "./photoAnnotations";
import { getPhoto, listJobPhotos } from "./photos";

/** Returns null if the photo does not exist. */
export async function getAnnotatedPhoto(db, photoId) {
  const photo = await getPhoto(db, photoId);
  if (!photo) return null;
  const annotations = await listPhotoAnnotations(db, photoId);
  return { photo, annotations, measurements: await listPhotoMeasurements(db, photoId) };
}

export async function listAnnotatedPhotos(db, jobId) {
  const photos = await listJobPhotos(db, jobId);
  if (photos.length === 0) return [];
  const annotationsByPhotoId = new Map(photos.map(({ id }) => [id, []]));
  for (const annotation of await listJobAnnotations(db, jobId)) {
    annotationsByPhotoId.get(annotation.photoId)?.push(annotation);
  }
  const linkedMeasurements = await listJobPhotoMeasurements(db, jobId);
  return photos.map((photo) => {
    const annotations = annotationsByPhotoId.get(photo.id);
    const linkedIds = new Set(annotations.map(({ measurementId }) => measurementId));
    return { photo, annotations, measurements: linkedMeasurements.filter(({ id }) => linkedIds.has(id)) };
  });
}
