import { getAnnotatedPhoto } from "../db/annotatedPhotos";
import { AppError } from "../domain/appError";
import { MAX_PHOTO_SIZE, THUMBNAIL_SIZE } from "../domain/photoLimits";
import { TEMP_DIRECTORY } from "../domain/storagePaths";

const THUMBNAIL_QUALITY = 85;
const SHARED_IMAGE_QUALITY = 90;

function renderJpeg({ services, format }, annotatedPhoto, options) {
  // Required here, so that Skia is evaluated only when the first photo is drawn.
  const { renderPhotoJpeg } = require("../drawing/renderPhotoJpeg");
  const { filePath, thumbnailPath } = annotatedPhoto.photo;
  const sourcePath = options.maxSize <= THUMBNAIL_SIZE ? thumbnailPath : filePath;
  return renderPhotoJpeg(services.files, {
    ...annotatedPhoto,
    ...options,
    sourcePath,
    format: options.format ?? format,
  });
}

/**
 * Resolves to the stored photo with its annotations, as the JPEG `{ bytes, base64, width, height }`.
 * `options` is `{ maxSize, quality, format? }`: pixels, 1 to 100, and the language of linked values.
 */
export async function renderAnnotatedPhoto(app, photoId, options) {
  const annotatedPhoto = await getAnnotatedPhoto(app.db, photoId);
  if (!annotatedPhoto) throw new AppError("photoErrors.missing");
  return renderJpeg(app, annotatedPhoto, options);
}

/** Resolves to a data URI. It is drawn when shown rather than stored, because linked values change. */
export async function renderThumbnail(app, annotatedPhoto) {
  const { base64 } = await renderJpeg(app, annotatedPhoto, { maxSize: THUMBNAIL_SIZE, quality: THUMBNAIL_QUALITY });
  return `data:image/jpeg;base64,${base64}`;
}

/** Shares `annotatedPhoto` as one image. Its annotations need not have been saved. */
export async function sharePhoto(app, annotatedPhoto, title) {
  const { files, sharing, clock } = app.services;
  const { bytes } = await renderJpeg(app, annotatedPhoto, { maxSize: MAX_PHOTO_SIZE, quality: SHARED_IMAGE_QUALITY });
  // The receiving app reads the file after the share sheet closes, so each share has its own.
  const path = `${TEMP_DIRECTORY}/Tapeline-${clock.getNow().getTime()}.jpg`;
  try {
    await files.writeBytes(path, bytes);
  } catch (error) {
    await files.remove(path);
    throw error;
  }
  await sharing.shareFile({ path, mimeType: "image/jpeg", title });
}
