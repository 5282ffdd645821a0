import { getCustomer } from "../db/customers";
import { getJob } from "../db/jobs";
import { listQuoteLines } from "../db/quoteLines";
import { listQuotePhotos } from "../db/quotePhotos";
import { requireQuote } from "../db/quotes";
import { getQuoteSnapshot } from "../db/quoteSnapshots";
import { getSettings } from "../db/settings";
import { buildQuoteDocument } from "../documents/quote/quoteDocument";
import { buildQuoteSnapshot } from "../documents/snapshot";
import { assertQuoteComplete } from "../domain/quoteTotals";
import { createMediaPath } from "../domain/storagePaths";
import { createFormat } from "../i18n/format";
import { resolveLocale } from "../i18n/locale";
import { loadPrintEnvironment, readImageUri, renderDocumentPhotos } from "./documentAssets";

export async function requireCompleteQuote(db, quoteId) {
  const quote = await requireQuote(db, quoteId);
  assertQuoteComplete(quote);
  return quote;
}

/** The rendered photos stay in memory, with the paths that they get if the draft is marked sent. */
async function createDraftSnapshot(app, quote, progressOptions) {
  const { db, services } = app;
  const settings = await getSettings(db);
  const locale = resolveLocale(quote.documentLanguage ?? settings.language, services.device.getLocale());
  const renderedPhotos = await renderDocumentPhotos(app, await listQuotePhotos(db, quote.id), {
    ...progressOptions,
    format: createFormat(locale),
  });
  const photos = renderedPhotos.map((photo) => ({ ...photo, filePath: createMediaPath(db.createId(), "jpg") }));
  const snapshot = buildQuoteSnapshot({
    settings,
    customer: await getCustomer(db, quote.customerId),
    job: quote.jobId && (await getJob(db, quote.jobId)),
    locale,
    now: db.getNow(),
    photos,
  });
  return { snapshot, photos };
}

async function readStoredSnapshot(app, quote) {
  const snapshot = await getQuoteSnapshot(app.db, quote.id);
  const photos = [];
  for (const photo of snapshot.photos) photos.push({ ...photo, uri: await readImageUri(app, photo.filePath) });
  return { snapshot, photos: photos.filter((photo) => photo.uri) };
}

/**
 * Returns `{ quote, lines, snapshot, photos }`: a new snapshot for a draft, and the stored one for any other quote.
 *
 * @param progressOptions `{ signal, onProgress }`, used while a draft's photos are rendered
 */
export async function loadQuoteSource(app, quoteId, progressOptions) {
  const quote = await requireCompleteQuote(app.db, quoteId);
  const lines = await listQuoteLines(app.db, quoteId);
  const isDraft = quote.status === "draft";
  const content = await (isDraft ? createDraftSnapshot(app, quote, progressOptions) : readStoredSnapshot(app, quote));
  return { quote, lines, ...content };
}

/** Returns `{ html, title, fileName, message, hasMissingImage, source }`. Pass `source` to markSourceSent. */
export async function createQuoteDocument(app, quoteId, progressOptions) {
  const source = await loadQuoteSource(app, quoteId, progressOptions);
  const { company, photos } = source.snapshot;
  const logoUri = await readImageUri(app, company.logoPath);
  const hasMissingImage = Boolean(company.logoPath && !logoUri) || source.photos.length < photos.length;
  const document = buildQuoteDocument({ ...source, logoUri }, await loadPrintEnvironment(app));
  return { ...document, hasMissingImage, source };
}
