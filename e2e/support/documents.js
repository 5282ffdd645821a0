import { printPdf } from "./pdf";

/** Runs in the browser. `photos` is "annotated" for the two sample photos, or a count of noisy ones. */
async function storeSample({ app, load }, { sample, photos, hasLogo }) {
  const ids = await load("sampleData/addQuoteSample").addQuoteSample(app, sample);
  if (hasLogo) {
    const { pickLogo, saveSettingsWithLogo } = load("actions/companyLogo");
    app.services.images.queueImage({ bytes: await load("sampleData/sampleLogo").drawSampleLogo() });
    await saveSettingsWithLogo(app, { logoSourcePath: await pickLogo(app) });
  }
  const photoIds = [];
  if (photos === "annotated") {
    const [{ measurementId }] = (await load("db/quoteLines").listQuoteLines(app.db, ids.quoteId)).filter(
      (line) => line.measurementId,
    );
    photoIds.push(...(await load("samplePhotos").addSamplePhotos(app, { jobId: ids.jobId, measurementId })));
  } else {
    for (let seed = 1; seed <= photos; seed += 1) {
      app.services.images.queueImage({ bytes: await load("sampleData/noisyPhoto").createNoisyPhoto(seed) });
      photoIds.push((await load("actions/photos").addPhotoFromSource(app, "gallery", ids)).photoId);
    }
  }
  await load("db/quotePhotos").setQuotePhotos(app.db, ids.quoteId, photoIds);
  return ids;
}

/** Returns the options of openApp that store `sample` and show its quote, or with `isWorkshopSheet` that sheet. */
export function createDocumentOptions(sample, { photos = 0, hasLogo = false, isWorkshopSheet = false } = {}) {
  return {
    data: "setup",
    prepare: `(context) => (${storeSample})(context, ${JSON.stringify({ sample, photos, hasLogo })})`,
    route: ({ quoteId, jobId }) => (isWorkshopSheet ? ["WorkshopSheet", { jobId }] : ["QuotePreview", { quoteId }]),
  };
}

/** Shares the document on screen, and returns the PDF that Chromium makes from the HTML that the app printed. */
export async function shareAndPrint({ page, t, press, findControl, evaluate }) {
  await findControl(t("sharing.elsewhere")).waitFor({ timeout: 90_000 });
  await press(t("sharing.elsewhere"));
  await page.waitForFunction(() => window.tapeline.services.sharing.shares.length > 0, null, { timeout: 90_000 });
  return printPdf(page.context(), await evaluate(({ services }) => services.printing.documents[0].html));
}
