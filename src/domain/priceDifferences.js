import Big from "big.js";
import { getItemPrice } from "./priceItem";

/**
 * Returns `[{ line, listPrice }]` for the lines whose item now has another price. An item that has no price, or is
 * priced in another currency or unit, offers nothing.
 */
export function findPriceDifferences(lines, priceItems, currency) {
  const itemsById = new Map(priceItems.map((item) => [item.id, item]));
  return lines.flatMap((line) => {
    const item = itemsById.get(line.priceItemId);
    const listPrice = item && item.unit === line.unit ? getItemPrice(item, currency) : null;
    if (listPrice === null) return [];
    const isSamePrice = line.unitPrice !== null && new Big(line.unitPrice).eq(listPrice);
    return isSamePrice ? [] : [{ line, listPrice }];
  });
}
