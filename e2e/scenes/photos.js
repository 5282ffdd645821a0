import { beginDrag, clickPhoto, dragPointer, getPhotoPoint, preparePlainPhoto } from "../support/photoEditor";
import { pressInOrder } from "../support/steps";

const getBalconyRoute = (ids) => ["PhotoEditor", { photoId: ids.photos[0] }];
const getPhotoRoute = (ids) => ["PhotoEditor", { photoId: ids.photoId }];
const getJobRoute = (ids) => ["Job", { jobId: ids.jobs.balcony }];
const getDraftRoute = (ids) => ["QuoteEditor", { quoteId: ids.quoteId }];
const getMeasurementRoute = (ids) => ["MeasurementEditor", { measurementId: ids.measurements.front }];
const getEmptyJobRoute = (ids) => ["Job", { jobId: ids.jobs.empty }];

async function removePhotoFiles({ app, ids, load }) {
  const { filePath, thumbnailPath } = await load("db/photos").getPhoto(app.db, ids.photos[0]);
  const { getStoragePath } = load("domain/storagePaths");
  await app.services.files.remove(getStoragePath(filePath));
  await app.services.files.writeBytes(getStoragePath(thumbnailPath), new Uint8Array(8));
}

async function damagePhotoFile({ app, ids, load }) {
  const { filePath } = await load("db/photos").getPhoto(app.db, ids.photos[0]);
  await app.services.files.writeBytes(load("domain/storagePaths").getStoragePath(filePath), new Uint8Array(8));
}

async function createDraftWithoutPhotos({ app, ids, load }) {
  const owner = { customerId: ids.customers.noQuotes, jobId: ids.jobs.empty };
  return { quoteId: await load("db/quotes").createDraft(app.db, owner) };
}

async function createDraftWithPhotos({ app, ids, load }) {
  const quoteId = await load("db/quotes").createDraft(app.db, {
    customerId: ids.customers.main,
    jobId: ids.jobs.balcony,
  });
  await load("samplePhotos").addSamplePhoto(app, ids.jobs.balcony, "balcony");
  await load("db/quotePhotos").setQuotePhotos(app.db, quoteId, [ids.photos[0]]);
  return { quoteId };
}

async function dragOnPhoto(page, start, end) {
  await dragPointer(page, await getPhotoPoint(page, ...start), await getPhotoPoint(page, ...end));
}

const moveLabel = ({ page }) => dragOnPhoto(page, [0.52, 0.56], [0.53, 0.6]);

async function drawLine({ page, press, t }) {
  await press(t("photoTools.dimension"));
  await dragOnPhoto(page, [0.2, 0.88], [0.84, 0.88]);
}

const scrollToPhotos = ({ findText, t }) => findText(t("photos.title")).evaluate((title) => title.scrollIntoView());

export const scenes = [
  { name: "editor", hasLargeTextCheck: true, route: getBalconyRoute, steps: moveLabel },
  { name: "editorEmpty", data: "setup", prepare: preparePlainPhoto, route: getPhotoRoute },
  {
    name: "editorLandscape",
    route: (ids) => ["PhotoEditor", { photoId: ids.photos[1] }],
    steps: ({ press, t }) => press(t("photoTools.move")),
  },
  {
    name: "editorMagnifier",
    route: getBalconyRoute,
    async steps({ page, press, t }) {
      await press(t("photoTools.dimension"));
      await beginDrag(page, await getPhotoPoint(page, 0.22, 0.7), await getPhotoPoint(page, 0.82, 0.785));
    },
    // The usual capture moves the pointer away, which would drag the end point with it.
    capture: ({ page }, path) => page.screenshot({ path: `${path}.png` }),
  },
  {
    name: "editorZoomed",
    route: getBalconyRoute,
    steps: (controls) => pressInOrder(controls, ["common.more", "photoEditor.zoomIn"]),
  },
  { name: "editorLoading", route: getBalconyRoute, faults: { readFault: "stall", readMatch: "FROM photos" } },
  { name: "editorError", route: getBalconyRoute, faults: { readFault: "fail", readMatch: "FROM photos" } },
  { name: "editorMissingFile", prepare: removePhotoFiles, route: getBalconyRoute },
  { name: "editorDamagedFile", prepare: damagePhotoFile, route: getBalconyRoute },
  { name: "editorMenu", route: getBalconyRoute, steps: ({ press, t }) => press(t("common.more")) },
  {
    name: "editorDelete",
    route: getBalconyRoute,
    steps: (controls) => pressInOrder(controls, ["common.more", "photoEditor.deletePhoto"]),
  },
  {
    name: "editorDiscard",
    route: getBalconyRoute,
    async steps(controls) {
      await moveLabel(controls);
      await pressInOrder(controls, ["common.close"]);
    },
  },
  {
    name: "editorStorageFull",
    route: getBalconyRoute,
    async steps(controls) {
      await moveLabel(controls);
      await controls.setFaults({ isStorageFull: true });
      await pressInOrder(controls, ["common.save"]);
    },
  },
  { name: "labelNew", route: getBalconyRoute, steps: ({ page }) => clickPhoto(page, 0.5, 0.35) },
  {
    name: "labelLinked",
    hasLargeTextCheck: true,
    route: getBalconyRoute,
    steps: ({ page }) => clickPhoto(page, 0.52, 0.56),
  },
  { name: "dimensionEdit", route: getBalconyRoute, steps: ({ page }) => clickPhoto(page, 0.52, 0.135) },
  {
    name: "dimensionInvalid",
    route: getBalconyRoute,
    async steps(controls) {
      await drawLine(controls);
      await controls.fill(controls.t("annotation.length"), "0");
      await pressInOrder(controls, ["common.add"]);
    },
  },
  {
    name: "dimensionLinks",
    route: getBalconyRoute,
    async steps(controls) {
      await drawLine(controls);
      await pressInOrder(controls, ["annotation.linked"]);
    },
  },
  { name: "job", route: getJobRoute, steps: scrollToPhotos },
  { name: "jobEmpty", route: getEmptyJobRoute, steps: scrollToPhotos },
  { name: "jobUnreadable", prepare: removePhotoFiles, route: getJobRoute, steps: scrollToPhotos },
  { name: "add", route: getJobRoute, steps: ({ press, t }) => press(t("photos.add")) },
  {
    name: "addImporting",
    route: getJobRoute,
    async steps(controls) {
      await controls.evaluate(({ services }) => void (services.images.takePhoto = () => new Promise(() => {})));
      await pressInOrder(controls, ["photos.add", "photos.takePhoto"]);
    },
  },
  {
    name: "addDenied",
    hasLargeTextCheck: true,
    route: getJobRoute,
    async steps(controls) {
      await controls.evaluate(({ services }) => services.images.setCameraDenied(true));
      await pressInOrder(controls, ["photos.add", "photos.takePhoto"]);
    },
  },
  {
    name: "addUnreadable",
    route: getJobRoute,
    async steps(controls) {
      await controls.evaluate(({ services }) => services.images.queueImage({ bytes: new Uint8Array(8) }));
      await pressInOrder(controls, ["photos.add", "photos.chooseFromGallery"]);
    },
  },
  {
    name: "addFromMeasurement",
    route: getMeasurementRoute,
    steps: ({ press, t }) => press(t("measurementEditor.annotatePhoto")),
  },
  {
    name: "addJobPhoto",
    route: getMeasurementRoute,
    steps: (controls) => pressInOrder(controls, ["measurementEditor.annotatePhoto", "photos.useJobPhoto"]),
  },
  {
    name: "quote",
    hasLargeTextCheck: true,
    prepare: createDraftWithPhotos,
    route: getDraftRoute,
    steps: ({ press, t }) => press(t("quoteEditor.photos")),
  },
  {
    name: "quoteEmpty",
    prepare: createDraftWithoutPhotos,
    route: getDraftRoute,
    steps: ({ press, t }) => press(t("quoteEditor.photos")),
  },
];
