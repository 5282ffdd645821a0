import { getPctFactor, roundMoney, sumDecimals } from "./decimal";
import { calculateDeposit } from "./deposit";
import { calculateLineTotal, calculateQuoteTotals, groupLinesBySection } from "./quoteTotals";

function buildPrintedRow(line, marginFactor) {
  const unitPrice = roundMoney(calculateLineTotal({ ...line, quantity: 1 }).times(marginFactor));
  const amount = roundMoney(calculateLineTotal(line).times(marginFactor));
  return { line, unitPrice, amount, isUnitPriceRounded: !roundMoney(unitPrice.times(line.quantity)).eq(amount) };
}

/** Returns the sections that hold one of the lines accepted by `shouldInclude`, each with those lines' rows. */
function buildPrintedSections(groups, marginFactor, shouldInclude) {
  return groups
    .map(({ section, lines }) => {
      const rows = lines.filter(shouldInclude).map((line) => buildPrintedRow(line, marginFactor));
      return { title: section?.description ?? null, rows, subtotal: sumDecimals(rows.map((row) => row.amount)) };
    })
    .filter((section) => section.rows.length > 0);
}

/**
 * Returns the figures that the customer reads, as Big values of two decimals. Unit prices and amounts include waste
 * and margin, and subtotal − discountAmount + deliveryAmount + vatAmount + roundingAmount equals totalAmount.
 *
 * @param quote the input of calculateQuoteTotals, with every line priced, plus `depositType` and `depositValue`
 */
export function calculatePrintedQuote(quote) {
  const totals = calculateQuoteTotals(quote);
  const marginFactor = getPctFactor(quote.marginPct);
  const groups = groupLinesBySection(quote.lines);
  const sections = buildPrintedSections(groups, marginFactor, (line) => !line.isOptional);
  const optionalSections = buildPrintedSections(groups, marginFactor, (line) => line.isOptional);

  const subtotal = sumDecimals(sections.map((section) => section.subtotal));
  const discountAmount = roundMoney(totals.discountAmount);
  const deliveryAmount = roundMoney(quote.deliveryAmount);
  const vatAmount = roundMoney(totals.vatAmount);
  const totalAmount = roundMoney(totals.totalAmount);

  return {
    sections,
    optionalSections,
    subtotal,
    discountAmount,
    deliveryAmount,
    netAmount: roundMoney(totals.netAmount),
    vatAmount,
    roundingAmount: totalAmount.minus(subtotal.minus(discountAmount).plus(deliveryAmount).plus(vatAmount)),
    totalAmount,
    deposit: calculateDeposit(quote, totalAmount),
    hasRoundedUnitPrice: [...sections, ...optionalSections].some(({ rows }) =>
      rows.some((row) => row.isUnitPriceRounded),
    ),
  };
}
