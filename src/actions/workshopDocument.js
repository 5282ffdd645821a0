import { getCustomer } from "../db/customers";
import { getJob } from "../db/jobs";
import { listJobMeasurements } from "../db/measurements";
import { listJobPhotos } from "../db/photos";
import { getSettings } from "../db/settings";
import { findCurrentJobQuote, listLineQuantities } from "../db/workshopQuote";
import { getPrintedCompany } from "../documents/snapshot";
import { buildWorkshopDocument } from "../documents/workshop/workshopDocument";
import { AppError } from "../domain/appError";
import { loadPrintEnvironment, readImageUri, renderDocumentPhotos } from "./documentAssets";

// The whole document is one string, which a WebView has to hold. Forty photos are about 12 MB of it.
const MAX_SHEET_PHOTOS = 40;

/** Returns `{ html, title, fileName, message, omittedPhotoCount }`, or null if the job has nothing to print. */
export async function createWorkshopDocument(app, jobId, progressOptions) {
  const { db, format } = app;
  const job = await getJob(db, jobId);
  if (!job) throw new AppError("quoteErrors.jobMissing");
  const company = getPrintedCompany(await getSettings(db));
  const quote = await findCurrentJobQuote(db, jobId);
  const photos = await listJobPhotos(db, jobId);
  const source = {
    company,
    logoUri: await readImageUri(app, company.logoPath),
    customer: await getCustomer(db, job.customerId),
    job,
    measurements: await listJobMeasurements(db, jobId),
    quote,
    lines: quote ? await listLineQuantities(db, quote.id) : [],
    photos: await renderDocumentPhotos(app, photos.slice(0, MAX_SHEET_PHOTOS), { ...progressOptions, format }),
    now: db.getNow(),
  };
  const document = buildWorkshopDocument(source, { ...(await loadPrintEnvironment(app)), format });
  return document && { ...document, omittedPhotoCount: photos.length - source.photos.length };
}
