/** Returns the `{ id, number, revision }` of the job's current quote: approved before open before lost, then newest. */
export function findCurrentJobQuote(db, jobId) {
  return db.getFirst(
    `SELECT id, number, revision FROM quotes WHERE jobId = ? AND superseded = 0
     ORDER BY status = 'approved' DESC, status = 'lost', createdAt DESC, number DESC LIMIT 1`,
    [jobId],
  );
}

/** Returns the quote's lines without their prices, each with the `itemKind` of its price item, or null. */
export function listLineQuantities(db, quoteId) {
  return db.getAll(
    `SELECT line.kind, line.description, line.quantity, line.unit, line.wastePct, line.isOptional,
       priceItems.kind AS itemKind
     FROM quoteLines AS line LEFT JOIN priceItems ON priceItems.id = line.priceItemId
     WHERE line.quoteId = ? ORDER BY line.position`,
    [quoteId],
  );
}
