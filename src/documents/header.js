import { getInitials } from "../domain/initials";
import { createRawMarkup, html, renderMultilineText } from "./markup";

function renderLogo(companyName, logoUri, format) {
  if (logoUri) return html`<img class="logo" alt="" src="${createRawMarkup(logoUri)}" />`;
  const initials = getInitials(companyName, format.language);
  return initials && html`<div class="initials">${initials}</div>`;
}

/** Returns one paragraph for each of `texts` that is not empty. */
export function renderParagraphs(texts, className = "") {
  return texts.filter(Boolean).map((text) => html`<p class="${className}">${renderMultilineText(text)}</p>`);
}

export function renderHeader({ company, logoUri, title, subtitle }, format) {
  const contactText = [company.phone, company.email].filter(Boolean).join(" · ");
  const taxText = company.taxNumber && format.t("documents.taxNumber", { taxNumber: company.taxNumber });
  return html`<header class="header">
    ${renderLogo(company.name, logoUri, format)}
    <div class="company">
      ${renderParagraphs([company.name], "company-name")}
      ${renderParagraphs([company.address, contactText, taxText], "secondary")}
    </div>
    <div class="title">
      <h1>${title}</h1>
      ${subtitle && html`<strong>${subtitle}</strong>`}
    </div>
  </header>`;
}

function renderFact({ label, value }) {
  return html`<div class="fact">
    <p class="secondary">${label}</p>
    <p>${value}</p>
  </div>`;
}

/** Renders the customer and job on the left, and the job's reference and `facts` (`{ label, value }`) on the right. */
export function renderDetails({ label, customer, job, facts }, format) {
  const siteAddress = job?.siteAddress.trim() === customer.address.trim() ? "" : job?.siteAddress;
  const jobText = [job?.title, siteAddress].filter(Boolean).join(", ");
  const reference = { label: format.t("documents.reference"), value: job?.reference };
  return html`<section class="details">
    <div class="customer">
      <p class="secondary">${label}</p>
      <strong>${customer.name}</strong>
      ${renderParagraphs([jobText])} ${renderParagraphs([customer.address, customer.phone], "secondary")}
    </div>
    ${[reference, ...facts].filter((fact) => fact.value).map(renderFact)}
  </section>`;
}
