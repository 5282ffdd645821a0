import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { QUOTE_SAMPLES } from "../../dev/sampleData/quoteSamples";
import { createDocumentOptions, shareAndPrint } from "../support/documents";
import { renderPdfPages } from "../support/pdf";

const { onePage, allOptions, summary, turkish, manyPages, longValues } = QUOTE_SAMPLES;

const createPreviewRoute = (quoteKey) => (ids) => ["QuotePreview", { quoteId: ids.quotes[quoteKey] }];
const createSheetRoute = (jobKey) => (ids) => ["WorkshopSheet", { jobId: ids.jobs[jobKey] }];

const waitForDocument = ({ t, findControl }) => findControl(t("sharing.toWhatsApp")).waitFor();
const sendToWhatsApp = ({ t, press }) => press(t("sharing.toWhatsApp"));

async function captureDocument(controls, pathPrefix) {
  const bytes = await shareAndPrint(controls);
  mkdirSync(path.dirname(pathPrefix), { recursive: true });
  writeFileSync(`${pathPrefix}.pdf`, bytes);
  const images = await renderPdfPages(bytes);
  images.forEach((image, index) => writeFileSync(`${pathPrefix}-page${index + 1}.png`, image));
}

function createPdfScene(name, sample, options) {
  return { name, ...createDocumentOptions(sample, options), capture: captureDocument };
}

/** Lets the first photo render and stalls the second, so that the progress stays at 50 %. */
function stallSecondPhoto({ services: { files } }) {
  const { readBytes } = files;
  let readCount = 0;
  files.readBytes = (filePath) => ((readCount += 1) > 1 ? new Promise(() => {}) : readBytes(filePath));
}

const illustratedQuote = createDocumentOptions(allOptions, { photos: "annotated" });

export const scenes = [
  { name: "preview", route: createPreviewRoute("draft"), steps: waitForDocument },
  { name: "previewSent", route: createPreviewRoute("sent") },
  { name: "previewSuperseded", hasLargeTextCheck: true, route: createPreviewRoute("superseded") },
  { name: "previewBlocked", route: createPreviewRoute("unpriced") },
  {
    name: "previewLoading",
    route: createPreviewRoute("draft"),
    faults: { readFault: "stall", readMatch: "quoteLines" },
  },
  { name: "previewError", route: createPreviewRoute("draft"), faults: { readFault: "fail", readMatch: "quoteLines" } },
  {
    name: "previewNoCompany",
    route: createPreviewRoute("draft"),
    prepare: ({ app, load }) => load("db/settings").updateSettings(app.db, { companyName: "" }),
    steps: waitForDocument,
  },
  {
    name: "previewMissingImage",
    route: createPreviewRoute("draft"),
    prepare: ({ app, load }) => load("db/settings").updateSettings(app.db, { logoPath: "media/missing.png" }),
    steps: waitForDocument,
  },
  {
    name: "previewProgress",
    ...illustratedQuote,
    route: undefined,
    async steps({ t, ids, evaluate, navigate, findText }) {
      await evaluate(stallSecondPhoto);
      await navigate(...illustratedQuote.route(ids));
      await findText(t("sharing.addingPhotos")).waitFor();
    },
  },
  {
    name: "progressDialog",
    ...illustratedQuote,
    async steps(controls) {
      await waitForDocument(controls);
      await controls.evaluate(stallSecondPhoto);
      await sendToWhatsApp(controls);
      await controls.findText(controls.t("sharing.addingPhotos")).waitFor();
    },
  },
  { name: "markSentDialog", ...createDocumentOptions(onePage), steps: sendToWhatsApp },
  {
    name: "markSentDialogIos",
    hasLargeTextCheck: true,
    ...createDocumentOptions(onePage),
    options: { shareLike: "ios" },
    steps: sendToWhatsApp,
  },
  { name: "chatDialog", route: createPreviewRoute("sent"), options: { shareLike: "ios" }, steps: sendToWhatsApp },
  {
    name: "pastDateDialog",
    ...createDocumentOptions({ ...onePage, quote: { ...onePage.quote, validUntil: "2026-03-02" } }),
    steps: sendToWhatsApp,
  },
  { name: "storageFull", ...createDocumentOptions(onePage), faults: { isStorageFull: true }, steps: sendToWhatsApp },
  { name: "workshopSheet", route: createSheetRoute("balcony"), steps: waitForDocument },
  { name: "workshopSheetEmpty", route: createSheetRoute("empty") },
  createPdfScene("pdfOnePage", onePage),
  createPdfScene("pdfManyPages", manyPages),
  createPdfScene("pdfTurkish", turkish),
  createPdfScene("pdfSummary", summary),
  createPdfScene("pdfLongValues", longValues),
  createPdfScene("pdfAllOptions", allOptions, { photos: "annotated", hasLogo: true }),
  createPdfScene("pdfWorkshopSheet", allOptions, { photos: "annotated", isWorkshopSheet: true }),
];
