// An annotated photo is `{ photo, annotations, measurements }`: all that is needed to draw it.

import { listJobMeasurements } from "./measurements";
import { listJobAnnotations, listPhotoAnnotations } from "./photoAnnotations";
import { getPhoto, listJobPhotos } from "./photos";

/** Returns null if the photo does not exist. `measurements` holds all those of the photo's job. */
export async function getAnnotatedPhoto(db, photoId) {
  const photo = await getPhoto(db, photoId);
  if (!photo) return null;
  const annotations = await listPhotoAnnotations(db, photoId);
  return { photo, annotations, measurements: await listJobMeasurements(db, photo.jobId) };
}

/** Each result's `measurements` holds only the linked ones, so that editing another does not redraw the photo. */
export async function listAnnotatedPhotos(db, jobId) {
  const photos = await listJobPhotos(db, jobId);
  if (photos.length === 0) return [];
  const jobAnnotations = await listJobAnnotations(db, jobId);
  const jobMeasurements = await listJobMeasurements(db, jobId);
  return photos.map((photo) => {
    const annotations = jobAnnotations.filter(({ photoId }) => photoId === photo.id);
    const linkedIds = new Set(annotations.map(({ measurementId }) => measurementId));
    return { photo, annotations, measurements: jobMeasurements.filter(({ id }) => linkedIds.has(id)) };
  });
}
