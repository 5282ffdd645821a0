import { AppError } from "../domain/appError";
import { MAX_QUOTE_PHOTOS } from "../domain/photoLimits";
import { requireDraft } from "./quotes";

/** Returns the photos chosen for the quote, oldest first. A sent quote prints the copies in its snapshot instead. */
export function listQuotePhotos(db, quoteId) {
  return db.getAll(
    `SELECT p.* FROM quotePhotos q JOIN photos p ON p.id = q.photoId
     WHERE q.quoteId = ? ORDER BY p.createdAt, p.rowid`,
    [quoteId],
  );
}

/** Replaces the photos of the draft `quoteId` with those of `photoIds` that belong to its job. */
export function setQuotePhotos(db, quoteId, photoIds) {
  return db.runInTransaction(async (tx) => {
    const draft = await requireDraft(tx, quoteId);
    if (photoIds.length > MAX_QUOTE_PHOTOS) throw new AppError("photoErrors.tooManyInQuote", { max: MAX_QUOTE_PHOTOS });
    await tx.run("DELETE FROM quotePhotos WHERE quoteId = ?", [quoteId]);
    await tx.run(
      `INSERT INTO quotePhotos (quoteId, photoId)
       SELECT ?, id FROM photos WHERE jobId = ? AND id IN (SELECT value FROM json_each(?))`,
      [quoteId, draft.jobId, JSON.stringify(photoIds)],
    );
  });
}

export function copyQuotePhotos(tx, fromQuoteId, toQuoteId) {
  return tx.run("INSERT INTO quotePhotos (quoteId, photoId) SELECT ?, photoId FROM quotePhotos WHERE quoteId = ?", [
    toQuoteId,
    fromQuoteId,
  ]);
}
