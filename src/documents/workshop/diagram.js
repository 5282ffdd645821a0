import { layoutShapeDiagram } from "../../domain/shapeDiagram";
import { listDimensions } from "../../i18n/measurementText";
import { html } from "../markup";

const DIAGRAM_SIZE = { width: 300, height: 190, fontSize: 12 };

function renderLabel({ text, x, y, width, height }) {
  return html`<rect x="${x - width / 2}" y="${y - height / 2}" width="${width}" height="${height}" rx="5" />
    <text x="${x}" y="${y}" dy="0.36em">${text}</text>`;
}

export function renderDiagram(measurement, format) {
  const labels = Object.fromEntries(listDimensions(measurement, format).map(({ key, text }) => [key, text]));
  const layout = layoutShapeDiagram(measurement, { ...DIAGRAM_SIZE, labels });
  const viewBox = `0 0 ${DIAGRAM_SIZE.width} ${DIAGRAM_SIZE.height}`;
  return html`<svg class="diagram" viewBox="${viewBox}" font-size="${layout.fontSize}">
    <path class="outline ${layout.isFilled ? "filled" : ""}" d="${layout.outlinePath}" />
    <path class="guide" d="${layout.guidePath}" />
    <path class="dimension" d="${layout.dimensions.map(({ linePath }) => linePath).join("")}" />
    ${layout.dimensions.map(({ label }) => renderLabel(label))}
  </svg>`;
}
