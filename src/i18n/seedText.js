import { getTranslator } from "./translator";

const NAME_GETTERS_BY_TABLE = {
  shapeTemplates: (t, seedKey) => t(`tradeTemplates.${seedKey}`),
  priceItems: (t, seedKey) => t(`tradeItems.${seedKey}`),
  kits: (t, seedKey) => t(`tradeKits.${seedKey}`),
};

export const SEEDED_TABLES = Object.keys(NAME_GETTERS_BY_TABLE);

/** Returns the bundled name of the row `seedKey` of `table`, one of SEEDED_TABLES. */
export function getSeedName(table, seedKey, language) {
  return NAME_GETTERS_BY_TABLE[table](getTranslator(language), seedKey);
}
