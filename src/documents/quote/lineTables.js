import { describeBilledMinimum, describeLineSource } from "../../i18n/measurementText";
import { renderParagraphs } from "../header";
import { html, isLongText, splitLines } from "../markup";

function listLineDetails(line, format) {
  const source = line.measurementSource;
  if (!source) return [];
  return [describeLineSource(source, format), describeBilledMinimum(line, format), source.measurement.note];
}

function renderRow({ line, unitPrice, amount }, { number, sectionTitle, columns, format }) {
  const [name, ...otherLines] = splitLines(line.description);
  const details = [sectionTitle, ...listLineDetails(line, format)];
  return html`<tr class="${isLongText([line.description, ...details].join("\n")) ? "" : "unbroken"}">
    <td class="index secondary">${number}</td>
    <td class="description">
      <strong>${name}</strong>${renderParagraphs([otherLines.join("\n")])}${renderParagraphs(details, "secondary")}
    </td>
    <td class="figure">${format.formatQuantity(line.quantity, line.unit)}</td>
    ${columns.includes("unitPrice") && html`<td class="figure">${format.formatAmount(unitPrice)}</td>`}
    ${columns.includes("amount") && html`<td class="figure">${format.formatAmount(amount)}</td>`}
  </tr>`;
}

function renderTable(body, columns, { t }) {
  return html`<table class="list">
    <thead>
      <tr>
        <th class="index">#</th>
        <th>${t("documents.description")}</th>
        ${columns.map((column) => html`<th class="figure">${t(`documents.columns.${column}`)}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${body}
    </tbody>
  </table>`;
}

function renderSection({ title, subtotal }, rows, { columns, currency, format }) {
  const heading = html`<tr class="section-title">
    <td colspan="${columns.length + 2}">${title}</td>
  </tr>`;
  const label = title ? format.t("documents.sectionTotal", { title }) : format.t("documents.untitledSectionTotal");
  return html`${title && heading}${rows}
    <tr class="section-total">
      <td colspan="${columns.length + 1}">${label}</td>
      <td class="figure">${format.formatMoney(subtotal, currency)}</td>
    </tr>`;
}

/** A summary prints no price on a line, only the totals of its sections. */
export function renderLineTable({ sections }, { isSummary, currency }, format) {
  const columns = isSummary ? ["quantity"] : ["quantity", "unitPrice", "amount"];
  const hasSectionTotals = sections.some((section) => section.title);
  let number = 0;
  const body = sections.map((section) => {
    const rows = section.rows.map((row) => renderRow(row, { number: (number += 1), columns, format }));
    return hasSectionTotals ? renderSection(section, rows, { columns, currency, format }) : rows;
  });
  return html`<section class="part">${renderTable(body, columns, format)}</section>`;
}

/** An optional line keeps its amount in a summary too, since the customer cannot choose it without one. */
export function renderOptionalTable({ sections, optionalSections }, { isSummary }, format) {
  if (optionalSections.length === 0) return null;
  const columns = isSummary ? ["quantity", "amount"] : ["quantity", "unitPrice", "amount"];
  let number = sections.reduce((rowCount, section) => rowCount + section.rows.length, 0);
  const body = optionalSections.flatMap(({ title, rows }) =>
    rows.map((row) => renderRow(row, { number: (number += 1), sectionTitle: title, columns, format })),
  );
  return html`<section class="part optional">
    <h2>${format.t("documents.optionalTitle")}</h2>
    <p class="secondary">${format.t("documents.optionalNote")}</p>
    ${renderTable(body, columns, format)}
  </section>`;
}
