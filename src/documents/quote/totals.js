import { html } from "../markup";

function listAdjustments(printed, quote, { t, formatAmount, formatPercent }) {
  const discountLabel =
    quote.discountType === "pct"
      ? t("documents.discountPct", { pct: formatPercent(quote.discountValue) })
      : t("documents.discount");
  const vatLabel = t("documents.vat", { pct: formatPercent(quote.vatPct), net: formatAmount(printed.netAmount) });
  return [
    { label: discountLabel, amount: printed.discountAmount.neg() },
    { label: t("documents.delivery"), amount: printed.deliveryAmount },
    { label: vatLabel, amount: printed.vatAmount },
    { label: t("documents.rounding"), amount: printed.roundingAmount },
  ].filter(({ amount }) => !amount.eq(0));
}

function listDepositRows({ deposit }, quote, { t, formatPercent }) {
  if (!deposit) return [];
  const depositLabel =
    quote.depositType === "pct"
      ? t("documents.depositPct", { pct: formatPercent(quote.depositValue) })
      : t("documents.deposit");
  return [
    { label: depositLabel, amount: deposit.depositAmount },
    { label: t("documents.balance"), amount: deposit.balanceAmount },
  ];
}

function renderRow(label, value, className = "") {
  return html`<div class="totals-row ${className}"><span>${label}</span><span class="figure">${value}</span></div>`;
}

export function renderTotals(printed, quote, format) {
  const { t, formatAmount, formatMoney } = format;
  const adjustments = listAdjustments(printed, quote, format);
  const subtotal = { label: t("documents.subtotal"), amount: printed.subtotal };
  const rows = adjustments.length > 0 ? [subtotal, ...adjustments] : [];
  const hasFootnote = printed.hasRoundedUnitPrice && !quote.isSummary;
  return html`<section class="totals unbroken">
    <p class="footnote secondary">${hasFootnote && t("documents.roundedUnitPrices")}</p>
    <div class="totals-rows">
      ${rows.map(({ label, amount }) => renderRow(label, formatAmount(amount)))}
      ${renderRow(t("documents.total"), formatMoney(printed.totalAmount, quote.currency), "grand-total")}
      ${listDepositRows(printed, quote, format).map(({ label, amount }) =>
        renderRow(label, formatMoney(amount, quote.currency)),
      )}
    </div>
  </section>`;
}
