import { openDatabase } from "../../src/db/openDatabase";
import { createFormat } from "../../src/i18n/format";
import { resolveLocale } from "../../src/i18n/locale";
import { addSampleData, addSampleSetup } from "../sampleData/addSampleData";

/** Calls `work({ db, services, format })` on a connection of its own. The app must not be mounted yet. */
export async function runBeforeMount(services, work) {
  const db = await openDatabase(services);
  try {
    return await work({ db, services, format: createFormat(resolveLocale(null, services.device.getLocale())) });
  } finally {
    await db.close();
  }
}

/** Writes the data that the preview starts with, and returns the ids of the sample records. */
export async function prepareData(services, { data, now }) {
  const addData = { setup: addSampleSetup, sample: addSampleData }[data];
  const ids = addData && (await runBeforeMount(services, addData));
  services.clock.setNow(now);
  return ids ?? {};
}
