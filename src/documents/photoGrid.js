import { createRawMarkup, html } from "./markup";

const PHOTOS_PER_ROW = 2;
// The row's width over its height; a single or portrait row is narrowed so that it stays about a third of a page high.
const MIN_ROW_ASPECT_RATIO = 2;

function getAspectRatio({ width, height }) {
  return width / height;
}

/** Widths in proportion to the aspect ratios give the photos of a row one height, with nothing cropped. */
function renderPhotoRow(photos) {
  const rowAspectRatio = photos.reduce((sum, photo) => sum + getAspectRatio(photo), 0);
  const renderPhoto = (photo) => {
    const widthPct = (100 * getAspectRatio(photo)) / Math.max(rowAspectRatio, MIN_ROW_ASPECT_RATIO);
    return html`<div style="width: ${widthPct.toFixed(1)}%"><img alt="" src="${createRawMarkup(photo.uri)}" /></div>`;
  };
  return html`<div class="photo-row">${photos.map(renderPhoto)}</div>`;
}

/** @param photos `[{ uri, width, height }]`, where `uri` is a data URI */
export function renderPhotoGrid(photos, format) {
  if (photos.length === 0) return null;
  const rows = [];
  for (let start = 0; start < photos.length; start += PHOTOS_PER_ROW) {
    rows.push(renderPhotoRow(photos.slice(start, start + PHOTOS_PER_ROW)));
  }
  // WebKit ignores break-after, so the heading is kept with the first row by a shared container.
  return html`<section class="part unbroken">
      <h2>${format.t("documents.photos")}</h2>
      ${rows[0]}
    </section>
    ${rows.slice(1)}`;
}
