import { splitIntoChunks } from "../../domain/chunkedWork";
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
  const cards = measurements.map((measurement, index) => ({
    markup: renderCard(measurement, index + 1, format),
    isLong: isLongText(measurement.note),
  }));
  return splitIntoChunks(cards, CARDS_PER_ROW).map((row) => {
    const className = row.some((card) => card.isLong) ? "" : "unbroken";
    return html`<div class="card-row ${className}">${row.map((card) => card.markup)}</div>`;
  });
}
