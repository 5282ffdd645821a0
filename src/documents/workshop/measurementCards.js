import { describePiece, getMeasurementTitle, getShapeName } from "../../i18n/measurementText";
import { renderParagraphs } from "../header";
import { html, isLongText } from "../markup";
import { renderDiagram } from "./diagram";

const CARDS_PER_ROW = 2;

function renderCard(measurement, number, format) {
  return html`<article class="card">
    <div class="card-title">
      <h3>${number}. ${getMeasurementTitle(measurement, format)}</h3>
      <span class="piece-count">${format.formatQuantity(measurement.pieceCount, "piece")}</span>
    </div>
    <p class="secondary">${measurement.label && getShapeName(measurement.shape, format)}</p>
    ${renderDiagram(measurement, format)}
    <div class="card-size">
      <strong>${describePiece(measurement, format)}</strong>
      <span class="figure secondary">${format.formatQuantity(measurement.quantity, measurement.unit)}</span>
    </div>
    ${renderParagraphs([measurement.note], "card-note")}
  </article>`;
}

/** Returns rows of two cards. A row stays on one page unless one of its notes is long. */
export function renderMeasurementCards(measurements, format) {
  const rows = [];
  for (let start = 0; start < measurements.length; start += CARDS_PER_ROW) {
    const row = measurements.slice(start, start + CARDS_PER_ROW);
    const cards = row.map((measurement, index) => renderCard(measurement, start + index + 1, format));
    rows.push(html`<div class="card-row ${row.some(({ note }) => isLongText(note)) ? "" : "unbroken"}">${cards}</div>`);
  }
  return rows;
}
