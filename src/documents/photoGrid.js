import { getSceneSize, SCENE_BOX } from "../domain/annotationGeometry";
import { splitIntoChunks } from "../domain/chunkedWork";
import { createRawMarkup, html } from "./markup";

const PHOTOS_PER_ROW = 2;

/** Annotations are sized in scene units, so printing every scene at one scale gives their text one legible size. */
function renderPhoto(photo) {
  const widthPct = (100 * getSceneSize(photo).width) / (SCENE_BOX.width * PHOTOS_PER_ROW);
  return html`<div style="width: ${widthPct.toFixed(1)}%"><img alt="" src="${createRawMarkup(photo.uri)}" /></div>`;
}

function renderPhotoRow(photos) {
  return html`<div class="photo-row">${photos.map(renderPhoto)}</div>`;
}

/** @param photos `[{ uri, width, height }]`, where `uri` is a data URI */
export function renderPhotoGrid(photos, format) {
  if (photos.length === 0) return null;
  const rows = splitIntoChunks(photos, PHOTOS_PER_ROW).map(renderPhotoRow);
  // WebKit ignores break-after, so the heading is kept with the first row by a shared container.
  return html`<section class="part unbroken">
      <h2>${format.t("documents.photos")}</h2>
      ${rows[0]}
    </section>
    ${rows.slice(1)}`;
}
