import { getItemPrice } from "./priceItem";

/** Builds the quote line for `quantity` (a decimal string or a Big) of a price item, in the quote's `currency`. */
export function buildItemLine(item, { quantity, currency }) {
  return {
    kind: "item",
    description: item.name,
    quantity: String(quantity),
    unit: item.unit,
    unitPrice: getItemPrice(item, currency),
    wastePct: item.wastePct,
    priceItemId: item.id,
  };
}
