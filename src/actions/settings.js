import { changePriceCurrency } from "../db/priceItems";
import { getSettings, updateSettings } from "../db/settings";
import { AppError } from "../domain/appError";
import { saveSettingsWithLogo } from "./companyLogo";
import { seedTrade } from "./seedTrade";

// The trade is already saved with `seeded: false`, which makes the price list offer a retry.
async function attemptSeeding(app, tradeCode) {
  try {
    await seedTrade(app, tradeCode);
    return { isSeeded: true };
  } catch {
    return { isSeeded: false };
  }
}

/** Saves the Setup form, then seeds its trade. Resolves to `{ isSeeded }`, and rejects only if nothing was saved. */
export async function completeSetup(app, fields) {
  await saveSettingsWithLogo(app, { ...fields, seeded: false });
  return attemptSeeding(app, fields.tradeCode);
}

/** Resolves to `{ isSeeded }`. The rows of earlier trades stay. */
export async function changeTrade(app, tradeCode) {
  await updateSettings(app.db, { tradeCode, seeded: false });
  return attemptSeeding(app, tradeCode);
}

/** Prices in the previous currency keep their numbers in `currency` if `shouldKeepNumbers`, or else are cleared. */
export function changeCurrency({ db }, { currency, shouldKeepNumbers }) {
  return db.runInTransaction(async (tx) => {
    const settings = await getSettings(tx);
    if (settings.currency === currency) return;
    await changePriceCurrency(tx, { from: settings.currency, to: currency, shouldKeepNumbers });
    await updateSettings(tx, { currency });
  });
}

/** Refuses a `nextQuoteSeq` below the stored one, since a quote number is never reused. */
export function saveQuoteDefaults({ db }, { defaultVatPct, defaultValidityDays, nextQuoteSeq }) {
  return db.runInTransaction(async (tx) => {
    const settings = await getSettings(tx);
    if (nextQuoteSeq < settings.nextQuoteSeq) {
      throw new AppError("settings.nextNumberTooLow", { min: settings.nextQuoteSeq });
    }
    await updateSettings(tx, { defaultVatPct, defaultValidityDays, nextQuoteSeq });
  });
}
