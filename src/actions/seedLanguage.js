import { listSeededRows, renameSeededRow } from "../db/seedRows";
import { getSettings, updateSettings } from "../db/settings";
import { getSeedName, SEEDED_TABLES } from "../i18n/seedText";

/** Translates into `language` every seeded name that the user has not changed. */
export function translateSeedNames(db, language) {
  async function renameRows(tx) {
    const { seedLanguage } = await getSettings(tx);
    if (seedLanguage === null || seedLanguage === language) return;
    for (const table of SEEDED_TABLES) {
      for (const { id, seedKey, name } of await listSeededRows(tx, table)) {
        const isUnchanged = name === getSeedName(table, seedKey, seedLanguage);
        if (isUnchanged) await renameSeededRow(tx, table, id, getSeedName(table, seedKey, language));
      }
    }
    await updateSettings(tx, { seedLanguage: language });
  }

  return db.runInTransaction(renameRows, { isHousekeeping: true });
}
