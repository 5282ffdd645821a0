/** Counts the items, active or not, whose price a change away from `currency` would affect. */
export async function countPricesInCurrency(db, currency) {
  const row = await db.getFirst("SELECT COUNT(*) AS priceCount FROM priceItems WHERE currency = ?", [currency]);
  return row.priceCount;
}
