import { listAllPriceItems } from "../../src/db/priceItemLists";
import { createPriceItem } from "../../src/db/priceItems";

/** Creates a material priced per m² in TRY, unless `fields` say otherwise. Resolves to its id. */
export function createTestItem(db, fields) {
  return createPriceItem(db, { kind: "material", unit: "m2", currency: "TRY", ...fields });
}

export async function getPricesByName(db) {
  return Object.fromEntries((await listAllPriceItems(db)).map(({ name, unitPrice }) => [name, unitPrice]));
}
