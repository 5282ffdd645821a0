/** Returns a quote's stored total, or the reason why it has none. */
export function formatQuoteTotal({ totalAmount, currency, unpricedLineCount }, format) {
  if (totalAmount !== null) return format.formatMoney(totalAmount, currency);
  return unpricedLineCount > 0 ? format.t("quotes.incomplete") : format.t("quotes.noTotal");
}
