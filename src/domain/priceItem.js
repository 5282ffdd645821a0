export const ITEM_KINDS = ["material", "labour"];

/** Returns null when the item has no price in `currency`: a price is never reused in another currency. */
export function getItemPrice(item, currency) {
  return item.currency === currency ? item.unitPrice : null;
}

/** What a kit item's factor multiplies. For "fixed", the factor is the quantity itself. */
export const KIT_BASES = ["area", "edge", "run", "pieces", "fixed"];

/** The unit of each basis that is a quantity of the measurement. */
export const UNITS_BY_BASIS = { area: "m2", edge: "m", run: "m", pieces: "piece" };
