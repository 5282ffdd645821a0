import Big from "big.js";

/**
 * Returns `[{ line, listPrice }]` for the lines whose item now has another price. An item that has no price, or is
 * priced in another currency or unit, offers nothing.
 */
export function findPriceDifferences(lines, priceItems, currency) {
  const itemsById = new Map(priceItems.map((item) => [item.id, item]));
  return lines.flatMap((line) => {
    const item = itemsById.get(line.priceItemId);
    const isComparable = item && item.unitPrice !== null && item.currency === currency && item.unit === line.unit;
    if (!isComparable) return [];
    const isSamePrice = line.unitPrice !== null && new Big(line.unitPrice).eq(item.unitPrice);
    return isSamePrice ? [] : [{ line, listPrice: item.unitPrice }];
  });
}
