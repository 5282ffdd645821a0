import { insertRows } from "./rows";

/** Stores what a sent quote prints beyond its own rows, and keeps its logo and photo files referenced. */
export async function insertQuoteSnapshot(tx, quoteId, snapshot) {
  const filePaths = [snapshot.company.logoPath, ...snapshot.photos.map((photo) => photo.filePath)].filter(Boolean);
  await insertRows(tx, "quoteSnapshots", [{ quoteId, content: snapshot }]);
  await insertRows(
    tx,
    "quoteFiles",
    [...new Set(filePaths)].map((filePath) => ({ filePath, quoteId })),
  );
}

/** Returns the snapshot taken when the quote was marked sent, or null for a draft. */
export async function getQuoteSnapshot(db, quoteId) {
  const row = await db.getFirst("SELECT content FROM quoteSnapshots WHERE quoteId = ?", [quoteId]);
  return row && JSON.parse(row.content);
}
