import { calculateLineTotal, isSection } from "../../domain/quoteTotals";
import { describeLineSource } from "../../i18n/measurementText";

function formatPrice({ unitPrice }, format) {
  return unitPrice === null ? format.t("priceItem.noPrice") : format.formatAmount(unitPrice);
}

function formatPortion(type, value, format) {
  return type === "pct" ? format.formatPercent(value) : format.formatAmount(value);
}

const LINE_FORMATTERS = {
  description: (line) => line.description,
  measurement: (line, format) => describeLineSource(line.measurementSource, format),
  quantity: (line, format) => format.formatQuantity(line.quantity, line.unit),
  unitPrice: formatPrice,
  wastePct: (line, format) => format.formatPercent(line.wastePct),
  isOptional: (line, { t }) => (line.isOptional ? t("comparison.optional") : t("comparison.included")),
};

const QUOTE_FORMATTERS = {
  marginPct: (quote, format) => format.formatPercent(quote.marginPct),
  discount: (quote, format) => formatPortion(quote.discountType, quote.discountValue, format),
  deliveryAmount: (quote, format) => format.formatAmount(quote.deliveryAmount),
  vatPct: (quote, format) => format.formatPercent(quote.vatPct),
  deposit: (quote, format) => formatPortion(quote.depositType, quote.depositValue, format),
  validUntil: (quote, format) => format.formatDate(quote.validUntil),
  terms: (quote, format) => quote.terms || format.t("comparison.noTerms"),
};

function describeChange(formatValue, { before, after }, format) {
  return format.t("comparison.change", { before: formatValue(before, format), after: formatValue(after, format) });
}

function formatLineTotal(line, format) {
  const lineTotal = calculateLineTotal(line);
  return lineTotal && format.formatAmount(lineTotal);
}

function describeLine(line, format) {
  if (isSection(line)) return format.t("comparison.section");
  const pricing = `${LINE_FORMATTERS.quantity(line, format)} × ${formatPrice(line, format)}`;
  return line.isOptional ? `${pricing} · ${format.t("comparison.optional")}` : pricing;
}

function buildLineRow(group, line, details, format) {
  return { id: line.id, group, title: line.description, details, amount: formatLineTotal(line, format) };
}

/**
 * Turns the result of compareRevisions into list rows `{ id, group, title, details, amount }`, where `group` is
 * "added", "removed", "changed" or "other" and `details` are lines of text.
 */
export function buildComparisonRows({ before, after, comparison }, format) {
  const getLabel = (field) => format.t(`comparison.fields.${field}`);
  const describeField = (change, field) =>
    `${getLabel(field)}: ${describeChange(LINE_FORMATTERS[field], change, format)}`;
  return [
    ...comparison.addedLines.map((line) => buildLineRow("added", line, [describeLine(line, format)], format)),
    ...comparison.removedLines.map((line) => buildLineRow("removed", line, [describeLine(line, format)], format)),
    ...comparison.changedLines.map((change) => {
      const details = change.fields.map((field) => describeField(change, field));
      return buildLineRow("changed", change.after, details, format);
    }),
    ...comparison.changedFields.map((field) => ({
      id: field,
      group: "other",
      title: getLabel(field),
      details: [describeChange(QUOTE_FORMATTERS[field], { before, after }, format)],
      amount: null,
    })),
  ];
}
