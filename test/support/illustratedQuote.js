import { addQuoteSample } from "../../dev/sampleData/addQuoteSample";
import { QUOTE_SAMPLES } from "../../dev/sampleData/quoteSamples";
import { pickLogo, saveSettingsWithLogo } from "../../src/actions/companyLogo";
import { listQuoteLines } from "../../src/db/quoteLines";
import { setQuotePhotos } from "../../src/db/quotePhotos";
import { createTestApp } from "./createTestApp";
import { createTestPhoto } from "./photos";

export async function replaceLogo(app, color) {
  app.services.images.queueImage({ width: 40, height: 40, color });
  await saveSettingsWithLogo(app, { logoSourcePath: await pickLogo(app) });
}

/**
 * Returns an app with a logo, and the ids of a draft with two photos whose labels follow the first
 * line's measurement.
 */
export async function createIllustratedQuote() {
  const app = await createTestApp();
  const ids = await addQuoteSample(app, QUOTE_SAMPLES.onePage);
  const [{ measurementId, priceItemId }] = await listQuoteLines(app.db, ids.quoteId);
  const photo = { image: { width: 300, height: 200 }, annotations: [{ x: 0.5, y: 0.5, measurementId }] };
  const photoIds = [await createTestPhoto(app, ids.jobId, photo), await createTestPhoto(app, ids.jobId, photo)];
  await setQuotePhotos(app.db, ids.quoteId, photoIds);
  await replaceLogo(app, "#AA0000");
  return { app, ...ids, measurementId, priceItemId, photoIds };
}
