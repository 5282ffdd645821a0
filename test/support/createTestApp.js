import { openDatabase } from "../../src/db/openDatabase";
import { updateSettings } from "../../src/db/settings";
import { createFormat } from "../../src/i18n/format";
import { resolveLocale } from "../../src/i18n/locale";
import { createTestServices } from "./createTestServices";

const COMPLETED_SETUP = {
  tradeCode: "glass",
  currency: "TRY",
  countryCode: "TR",
  companyName: "Example Glass",
  seeded: true,
};

/**
 * Returns `{ db, services, format }` on an empty, real database with setup completed and nothing seeded.
 * `settings` overrides fields of that setup, and null leaves a fresh install. Other options go to the services.
 */
export async function createTestApp({ settings = {}, ...serviceOptions } = {}) {
  const services = createTestServices(serviceOptions);
  const db = await openDatabase(services);
  if (settings) await updateSettings(db, { ...COMPLETED_SETUP, ...settings }, { isHousekeeping: true });
  const format = createFormat(resolveLocale(settings?.language, services.device.getLocale()));
  return { db, services, format };
}
