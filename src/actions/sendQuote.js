import { markQuoteSent } from "../db/quoteLifecycle";
import { listQuoteLines } from "../db/quoteLines";
import { requireDraft } from "../db/quotes";
import { AppError } from "../domain/appError";
import { getStoragePath } from "../domain/storagePaths";
import { deleteUnreferencedFiles } from "./mediaFiles";

async function assertDraftUnchanged(tx, { quote, lines }) {
  const currentContent = [await requireDraft(tx, quote.id), await listQuoteLines(tx, quote.id)];
  if (JSON.stringify(currentContent) !== JSON.stringify([quote, lines])) throw new AppError("sharing.quoteChanged");
}

/**
 * Locks a draft with the snapshot and photos of `source`, from loadQuoteSource, so that the stored document is the
 * one that was shared. It is refused if the draft has been edited since.
 */
export async function markSourceSent(app, source) {
  const { quote, snapshot, photos } = source;
  if (quote.status !== "draft") throw new AppError("quoteErrors.locked");
  try {
    for (const { filePath, bytes } of photos) await app.services.files.writeBytes(getStoragePath(filePath), bytes);
    await app.db.runInTransaction(async (tx) => {
      await assertDraftUnchanged(tx, source);
      await markQuoteSent(tx, quote.id, snapshot);
    });
  } catch (error) {
    const filePaths = photos.map((photo) => photo.filePath);
    await deleteUnreferencedFiles(app, filePaths);
    throw error;
  }
}
