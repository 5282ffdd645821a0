import { calculatePrintedQuote } from "../../domain/printedQuote";
import { formatQuoteNumber } from "../../domain/quoteNumber";
import { createFormat } from "../../i18n/format";
import { buildPdfFileName } from "../fileName";
import { renderDetails, renderHeader } from "../header";
import { renderPage } from "../page";
import { renderPhotoGrid } from "../photoGrid";
import { renderSignature, renderTextBlocks } from "./closing";
import { renderLineTable, renderOptionalTable } from "./lineTables";
import { QUOTE_STYLES } from "./quoteStyles";
import { renderTotals } from "./totals";

function buildMessage({ quote, snapshot, totalAmount }, format) {
  const message = format.t("documents.quoteMessage", {
    customerName: snapshot.customer.name,
    number: formatQuoteNumber(quote),
    total: format.formatMoney(totalAmount, quote.currency),
    date: format.formatDate(quote.validUntil),
  });
  return [message, snapshot.company.name].filter(Boolean).join("\n");
}

/**
 * Returns `{ html, title, fileName, message }` in the snapshot's language. It reads nothing but its arguments, so a
 * locked quote with its stored snapshot always gives the same document.
 *
 * @param source `{ quote, lines, snapshot, logoUri, photos: [{ uri, width, height }] }`, with images as data URIs
 * @param environment `{ fonts, pageMargins }`, as renderPage takes them
 */
export function buildQuoteDocument({ quote, lines, snapshot, logoUri, photos }, environment) {
  const { company, customer, job } = snapshot;
  const format = createFormat({ language: snapshot.language, locale: snapshot.locale });
  const { t } = format;
  const printed = calculatePrintedQuote({ ...quote, lines });
  const number = formatQuoteNumber(quote);
  const title = `${t("documents.quoteTitle")} ${number}`;
  const facts = [
    { label: t("documents.date"), value: format.formatDate(snapshot.issueDate) },
    { label: t("documents.validUntil"), value: format.formatDate(quote.validUntil) },
  ];
  const content = [
    renderHeader({ company, logoUri, title: t("documents.quoteTitle"), subtitle: number }, format),
    renderDetails({ label: t("documents.preparedFor"), customer, job, facts }, format),
    renderLineTable(printed, quote, format),
    renderTotals(printed, quote, format),
    renderOptionalTable(printed, quote, format),
    renderTextBlocks({ terms: quote.terms, bankDetails: company.bankDetails }, format),
    quote.hasSignature && renderSignature(number, format),
    renderPhotoGrid(photos, format),
  ];
  const page = { title, footerParts: [company.name, number], styles: QUOTE_STYLES, content };
  return {
    html: renderPage(page, { ...environment, format }),
    title,
    fileName: buildPdfFileName(title, customer.name),
    message: buildMessage({ quote, snapshot, totalAmount: printed.totalAmount }, format),
  };
}
