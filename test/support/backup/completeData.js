import { reconcileExpiryNotifications } from "../../../src/actions/expiryNotifications";
import { createCustomer } from "../../../src/db/customers";
import { createJob } from "../../../src/db/jobs";
import { createKit } from "../../../src/db/kits";
import { createMeasurement } from "../../../src/db/measurements";
import { replacePhotoAnnotations } from "../../../src/db/photoAnnotations";
import { createPhoto } from "../../../src/db/photos";
import { createPriceItem } from "../../../src/db/priceItems";
import { markQuoteSent } from "../../../src/db/quoteLifecycle";
import { addQuoteLines } from "../../../src/db/quoteLines";
import { createDraft, updateDraft } from "../../../src/db/quotes";
import { insertRows } from "../../../src/db/rows";
import { updateSettings } from "../../../src/db/settings";
import { createShapeTemplate } from "../../../src/db/shapeTemplates";
import { getStoragePath } from "../../../src/domain/storagePaths";
import { createTestApp } from "../createTestApp";
import { EMPTY_SNAPSHOT, FITTING_LINE, GLASS_LINE } from "../quoteFixtures";
import { createImageBytes } from "../services/nodeImages";

const RECTANGLE = { shape: "rectangle", label: "Ön cephe", dimensions: { a: "120", b: "250" }, pieceCount: 3 };
const LABEL = { kind: "label", text: "Işıklı küpeşte", colorIndex: 0, x: 0.25, y: 0.75 };
const ADJUSTMENTS = { marginPct: "20", discountValue: "5", deliveryAmount: "500", vatPct: "20" };

async function writeImage({ services }, filePath, color) {
  const format = filePath.endsWith(".png") ? "png" : "jpeg";
  await services.files.writeBytes(getStoragePath(filePath), createImageBytes({ width: 40, height: 30, color, format }));
  return filePath;
}

async function addSite(app, customerName, fileName) {
  const { db } = app;
  const customerId = await createCustomer(db, { name: customerName, phone: "0555 000 00 00" });
  const jobId = await createJob(db, { customerId, title: "Balcony" });
  const measurementId = await createMeasurement(db, { ...RECTANGLE, jobId });
  const photoId = db.createId();
  await createPhoto(db, {
    id: photoId,
    jobId,
    filePath: await writeImage(app, `media/${fileName}.jpg`, "#2563eb"),
    thumbnailPath: await writeImage(app, `media/${fileName}-thumbnail.jpg`, "#7c3aed"),
    width: 40,
    height: 30,
  });
  await replacePhotoAnnotations(db, photoId, [{ ...LABEL, id: db.createId(), measurementId }]);
  return { customerId, jobId, measurementId, photoId };
}

async function addDraft({ db }, { customerId, jobId, measurementId, photoId }, lines) {
  const quoteId = await createDraft(db, { customerId, jobId });
  const storedLines = await addQuoteLines(db, quoteId, [{ ...lines[0], measurementId }, ...lines.slice(1)]);
  await updateDraft(db, quoteId, ADJUSTMENTS);
  await insertRows(db, "quotePhotos", [{ quoteId, photoId }]);
  return { quoteId, lineIds: storedLines.map((line) => line.id) };
}

/**
 * Puts rows in every table: 2 customers with a job and a photo each, the sent quote Q-2026-0001 (14 143.20) and the
 * draft Q-2026-0002. `unquotedSite` has no quotes, so it can be deleted. Returns the ids.
 */
async function addCompleteData(app) {
  const { db, services } = app;
  const logoPath = await writeImage(app, "media/logo.png", "#5856d6");
  await updateSettings(db, { logoPath, defaultTerms: "50% kapora" });
  const templateId = await createShapeTemplate(db, { name: "Sash", shape: "rectangle", unit: "m2", hasHeight: false });
  const item = { name: "Glass panel", kind: "material", unit: "m2", unitPrice: "1000", currency: "TRY" };
  const priceItemId = await createPriceItem(db, item);
  const kitId = await createKit(db, { name: "Glazing", items: [{ priceItemId, basis: "area", factor: "1" }] });

  const site = await addSite(app, "Harbour Café", "balcony");
  const unquotedSite = await addSite(app, "Işık Apartmanı", "terrace");
  const sent = await addDraft(app, site, [{ ...GLASS_LINE, priceItemId }]);
  await markQuoteSent(db, sent.quoteId, {
    ...EMPTY_SNAPSHOT,
    company: { ...EMPTY_SNAPSHOT.company, logoPath },
    photos: [{ filePath: await writeImage(app, "media/sent-photo.jpg", "#be185d"), width: 40, height: 30 }],
  });
  const draft = await addDraft(app, site, [{ ...GLASS_LINE, priceItemId }, FITTING_LINE]);
  services.notifications.setPermission("granted");
  await reconcileExpiryNotifications(app);
  return { templateId, priceItemId, kitId, site, unquotedSite, sent, draft };
}

/** Returns `{ app, ids }`: a test app whose every table has rows. */
export async function createCompleteApp(options) {
  const app = await createTestApp(options);
  return { app, ids: await addCompleteData(app) };
}
