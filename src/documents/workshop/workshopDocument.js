import { sumMaterialQuantities } from "../../domain/materialQuantities";
import { sumQuantitiesByUnit } from "../../domain/quantity";
import { formatQuoteNumber } from "../../domain/quoteNumber";
import { getJobTitle } from "../../i18n/jobText";
import { buildPdfFileName } from "../fileName";
import { renderDetails, renderHeader } from "../header";
import { html, isLongText, renderMultilineText } from "../markup";
import { renderPage } from "../page";
import { renderPhotoGrid } from "../photoGrid";
import { renderMeasurementCards } from "./measurementCards";
import { WORKSHOP_STYLES } from "./workshopStyles";

function renderMeasurements(measurements, format) {
  if (measurements.length === 0) return null;
  const totals = sumQuantitiesByUnit(measurements).map(({ quantity, unit }) => format.formatQuantity(quantity, unit));
  return html`<section class="part">
    <h2>${format.t("workshop.measurements")}</h2>
    <p class="secondary">${format.t("workshop.measurementTotals", { totals: totals.join(" · ") })}</p>
    ${renderMeasurementCards(measurements, format)}
  </section>`;
}

function renderMaterialRow({ description, unit, quantity, wasteQuantity, totalQuantity }, { formatQuantity }) {
  return html`<tr class="${isLongText(description) ? "" : "unbroken"}">
    <td><span class="checkbox"></span></td>
    <td class="description"><strong>${renderMultilineText(description)}</strong></td>
    <td class="figure">${formatQuantity(quantity, unit)}</td>
    <td class="figure">${wasteQuantity.eq(0) ? "–" : formatQuantity(wasteQuantity, unit)}</td>
    <td class="figure"><strong>${formatQuantity(totalQuantity, unit)}</strong></td>
  </tr>`;
}

function renderMaterials(materials, quote, format) {
  if (materials.length === 0) return null;
  const { t } = format;
  return html`<section class="part materials">
    <h2>${t("workshop.materials")}</h2>
    <p class="secondary">${t("workshop.materialSource", { number: formatQuoteNumber(quote) })}</p>
    <table class="list">
      <thead>
        <tr>
          <th></th>
          <th>${t("workshop.material")}</th>
          <th class="figure">${t("documents.columns.quantity")}</th>
          <th class="figure">${t("workshop.waste")}</th>
          <th class="figure">${t("workshop.withWaste")}</th>
        </tr>
      </thead>
      <tbody>
        ${materials.map((material) => renderMaterialRow(material, format))}
      </tbody>
    </table>
  </section>`;
}

/**
 * Returns `{ html, title, fileName, message }` for a job, or null if the job has nothing to print. No price reaches it.
 *
 * @param source `{ company, logoUri, customer, job, measurements, photos, quote, lines, now }`; `quote` may be null
 * @param environment `{ format, fonts, pageMargins }`, as renderPage takes them
 */
export function buildWorkshopDocument(source, environment) {
  const { company, logoUri, customer, job, measurements, photos, quote, lines, now } = source;
  const materials = sumMaterialQuantities(lines);
  if (measurements.length + materials.length + photos.length === 0) return null;

  const { format } = environment;
  const title = format.t("workshop.title");
  const facts = [{ label: format.t("documents.date"), value: format.formatDate(now) }];
  const content = [
    renderHeader({ company, logoUri, title }, format),
    renderDetails({ label: format.t("workshop.customer"), customer, job, facts }, format),
    renderMeasurements(measurements, format),
    renderMaterials(materials, quote, format),
    renderPhotoGrid(photos, format),
  ];
  return {
    html: renderPage({ title, footerParts: [title, customer.name], styles: WORKSHOP_STYLES, content }, environment),
    title,
    fileName: buildPdfFileName(title, `${customer.name} ${job.title}`),
    message: format.t("workshop.message", { customerName: customer.name, jobTitle: getJobTitle(job, format) }),
  };
}
