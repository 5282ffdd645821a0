import trades from "../data/trades.json";
import { insertMissingSeeds } from "../db/seedRows";
import { updateSettings } from "../db/settings";
import { getSeedName } from "../i18n/seedText";
import { translateSeedNames } from "./seedLanguage";

function addSeedNames({ templates, items, kits }, language) {
  const addNames = (table, seeds) =>
    seeds.map((seed) => ({ ...seed, name: getSeedName(table, seed.seedKey, language) }));
  return {
    templates: addNames("shapeTemplates", templates),
    items: addNames("priceItems", items),
    kits: addNames("kits", kits),
  };
}

/** Adds the templates, unpriced items and kits of `tradeCode` that are missing. Writes all of them, or throws. */
export function seedTrade({ db, format: { language } }, tradeCode) {
  return db.runInTransaction(async (tx) => {
    // All seeded names are in one language, settings.seedLanguage, so earlier ones are translated first.
    await translateSeedNames(tx, language);
    await insertMissingSeeds(tx, tradeCode, addSeedNames(trades[tradeCode], language));
    await updateSettings(tx, { seeded: true, seedLanguage: language });
  });
}
