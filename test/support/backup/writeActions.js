import { adjustPrices } from "../../../src/actions/adjustPrices";
import { pickLogo, saveSettingsWithLogo } from "../../../src/actions/companyLogo";
import { deleteCustomer } from "../../../src/actions/customers";
import { duplicateForCustomer } from "../../../src/actions/duplicateForCustomer";
import { applyPriceImport, previewPriceImport, readPriceFile } from "../../../src/actions/importPriceList";
import { deleteJob, startJob } from "../../../src/actions/jobs";
import * as measurementActions from "../../../src/actions/measurements";
import { deletePhoto, importPhoto } from "../../../src/actions/photos";
import { seedTrade } from "../../../src/actions/seedTrade";
import { markSent } from "../../../dev/sampleData/markSent";
import { changeCurrency, saveQuoteDefaults } from "../../../src/actions/settings";
import { startQuote } from "../../../src/actions/startQuote";
import { dismissBackupReminder, recordBackup } from "../../../src/db/backups";
import { createCustomer, setCustomerArchived, updateCustomer } from "../../../src/db/customers";
import { updateJob } from "../../../src/db/jobs";
import { createKit, deleteKit, getKit, updateKit } from "../../../src/db/kits";
import { replacePhotoAnnotations } from "../../../src/db/photoAnnotations";
import { getPhoto } from "../../../src/db/photos";
import { createPriceItem, setItemPrice, updatePriceItem } from "../../../src/db/priceItems";
import { addEditedLine, moveDraftToCustomer, saveLineEdit } from "../../../src/db/quoteEditing";
import { closeQuote, createRevision, deleteDraft } from "../../../src/db/quoteLifecycle";
import { addQuoteLines, deleteQuoteLine, reorderQuoteLines, updateQuoteLine } from "../../../src/db/quoteLines";
import { setQuotePhotos } from "../../../src/db/quotePhotos";
import { updateDraft } from "../../../src/db/quotes";
import { createShapeTemplate, deleteShapeTemplate } from "../../../src/db/shapeTemplates";
import { encodeLines } from "../priceFiles";
import { FITTING_LINE, GLASS_LINE } from "../quoteFixtures";

const NEW_CUSTOMER = { newCustomer: { name: "Hill School", phone: "" } };
const MEASUREMENT = { shape: "rectangle", dimensions: { a: "80", b: "90" }, pieceCount: 2 };
const TEMPLATE = { name: "Skylight", shape: "circle", unit: "m2", hasHeight: false };
const LABEL = { id: "label", kind: "label", text: "Sill", colorIndex: 1, x: 0.5, y: 0.5 };

const buildKit = ({ priceItemId }) => ({ name: "Rail", items: [{ priceItemId, basis: "edge", factor: "2" }] });

async function changeLogo(app) {
  app.services.images.queueImage({ width: 20, height: 20 });
  await saveSettingsWithLogo(app, { companyName: "New name", logoSourcePath: await pickLogo(app) });
}

async function addPhoto(app, { site }) {
  app.services.images.queueImage({ width: 20, height: 20 });
  await importPhoto(app, (await app.services.images.pickImage()).uri, site.jobId);
}

async function addKitToQuote(app, { kitId, unquotedSite }) {
  const measurement = { ...MEASUREMENT, jobId: unquotedSite.jobId };
  await measurementActions.addMeasurementToQuote(app, { measurement, rules: (await getKit(app.db, kitId)).items });
}

async function importPrices(app) {
  const bytes = encodeLines("Name;Unit;Price", "Glass panel;m2;1200", "Rail;m;420");
  const { sheets } = await readPriceFile({ name: "prices.csv", bytes }, {});
  await applyPriceImport(app, await previewPriceImport(app, sheets[0], { currency: "TRY" }));
}

/**
 * The user's writes by name. Each takes an app from createCompleteApp and its ids. Setup and a change of trade are
 * listed as their two steps, saving the settings and seeding, because a failed seeding keeps the settings by design.
 */
export const WRITE_ACTIONS = {
  seedTrade: (app) => seedTrade(app, "marble"),
  changeLogo,
  changeCurrency: (app) => changeCurrency(app, { currency: "EUR", shouldKeepNumbers: false }),
  saveQuoteDefaults: (app) => saveQuoteDefaults(app, { defaultVatPct: "10", defaultValidityDays: 7, nextQuoteSeq: 90 }),
  recordBackup: ({ db }) => recordBackup(db, 1773558000000),
  dismissBackupReminder: ({ db }) => dismissBackupReminder(db),

  createCustomer: ({ db }) => createCustomer(db, NEW_CUSTOMER.newCustomer),
  updateCustomer: ({ db }, { site }) => updateCustomer(db, site.customerId, { name: "Harbour Hotel" }),
  archiveCustomer: ({ db }, { site }) => setCustomerArchived(db, site.customerId, true),
  deleteCustomer: (app, { unquotedSite }) => deleteCustomer(app, unquotedSite.customerId),
  startJob: (app) => startJob(app, NEW_CUSTOMER, { title: "Stairs" }),
  updateJob: ({ db }, { site }) => updateJob(db, site.jobId, { title: "Roof" }),
  deleteJob: (app, { unquotedSite }) => deleteJob(app, unquotedSite.jobId),

  createMeasurement: (app, { site }) => measurementActions.saveMeasurement(app, { ...MEASUREMENT, jobId: site.jobId }),
  updateMeasurement: (app, { site }) =>
    measurementActions.saveMeasurement(app, { ...MEASUREMENT, id: site.measurementId, jobId: site.jobId }),
  duplicateMeasurement: (app, { site }) => measurementActions.duplicateMeasurement(app, site.measurementId),
  deleteMeasurement: (app, { site }) => measurementActions.deleteMeasurement(app, site.measurementId),
  addKitToQuote,
  createShapeTemplate: ({ db }) => createShapeTemplate(db, TEMPLATE),
  deleteShapeTemplate: ({ db }, { templateId }) => deleteShapeTemplate(db, templateId),

  addPhoto,
  saveAnnotations: ({ db }, { site }) => replacePhotoAnnotations(db, site.photoId, [LABEL]),
  deletePhoto: async (app, { site }) => deletePhoto(app, await getPhoto(app.db, site.photoId)),
  setQuotePhotos: ({ db }, { draft }) => setQuotePhotos(db, draft.quoteId, []),

  createPriceItem: ({ db }) => createPriceItem(db, { name: "Rail", kind: "material", unit: "m" }),
  updatePriceItem: ({ db }, { priceItemId }) => updatePriceItem(db, priceItemId, { active: false }),
  setItemPrice: ({ db }, { priceItemId }) => setItemPrice(db, priceItemId, "1100", "TRY"),
  adjustPrices: (app, { priceItemId }) => adjustPrices(app, { itemIds: [priceItemId], changePct: "10" }),
  importPrices,
  createKit: ({ db }, ids) => createKit(db, buildKit(ids)),
  updateKit: ({ db }, ids) => updateKit(db, ids.kitId, buildKit(ids)),
  deleteKit: ({ db }, { kitId }) => deleteKit(db, kitId),

  startQuote: (app) => startQuote(app, NEW_CUSTOMER),
  updateDraft: ({ db }, { draft }) => updateDraft(db, draft.quoteId, { marginPct: "35" }),
  addQuoteLines: ({ db }, { draft }) => addQuoteLines(db, draft.quoteId, [FITTING_LINE]),
  updateQuoteLine: ({ db }, { draft }) => updateQuoteLine(db, draft.lineIds[0], { quantity: "12" }),
  addLineAndListPrice: ({ db }, { draft, priceItemId }) =>
    addEditedLine(db, draft.quoteId, { ...GLASS_LINE, unitPrice: "1100", priceItemId }, { shouldUpdateList: true }),
  updateLineAndListPrice: ({ db }, { draft }) =>
    saveLineEdit(db, draft.lineIds[0], { unitPrice: "1100" }, { shouldUpdateList: true }),
  moveDraftToCustomer: ({ db }, { draft }) => moveDraftToCustomer(db, draft.quoteId, NEW_CUSTOMER),
  deleteQuoteLine: ({ db }, { draft }) => deleteQuoteLine(db, draft.lineIds[0]),
  reorderQuoteLines: ({ db }, { draft }) => reorderQuoteLines(db, draft.quoteId, [...draft.lineIds].reverse()),
  markSent: (app, { draft }) => markSent(app, draft.quoteId),
  closeQuote: ({ db }, { sent }) => closeQuote(db, sent.quoteId, "approved"),
  createRevision: ({ db }, { sent }) => createRevision(db, sent.quoteId),
  duplicateQuote: (app, { sent }) => duplicateForCustomer(app, sent.quoteId, NEW_CUSTOMER),
  deleteDraft: ({ db }, { draft }) => deleteDraft(db, draft.quoteId),
};
