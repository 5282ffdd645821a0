import { html, isLongText, renderMultilineText } from "../markup";

/** Short terms and bank details stand side by side. Long ones are stacked, which lets them break across pages. */
export function renderTextBlocks({ terms, bankDetails }, { t }) {
  const blocks = [
    { title: t("documents.terms"), text: terms.trim() },
    { title: t("documents.bankDetails"), text: bankDetails.trim() },
  ].filter(({ text }) => text);
  if (blocks.length === 0) return null;
  const layout = blocks.some(({ text }) => isLongText(text)) ? "stacked-blocks" : "adjacent-blocks unbroken";
  return html`<section class="part ${layout}">
    ${blocks.map(
      ({ title, text }) =>
        html`<div class="block ${isLongText(text) ? "" : "unbroken"}">
          <h3>${title}</h3>
          <p>${renderMultilineText(text)}</p>
        </div>`,
    )}
  </section>`;
}

export function renderSignature(quoteNumber, { t }) {
  return html`<section class="part unbroken">
    <h3>${t("documents.acceptanceTitle")}</h3>
    <p>${t("documents.acceptance", { number: quoteNumber })}</p>
    <div class="signature secondary">
      <p>${t("documents.signerName")}</p>
      <p>${t("documents.signature")}</p>
      <p>${t("documents.date")}</p>
    </div>
  </section>`;
}
