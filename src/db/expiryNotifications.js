import { QUOTE_TABLES_SQL } from "./quotes";

/**
 * Returns the sent, current quotes that are valid until `firstValidUntil` or later, nearest first. A quote whose
 * notification was due before `now` is omitted: after a move to a time zone further west, 09:00 would come again.
 */
export function listQuotesToNotify(db, { firstValidUntil, now, limit }) {
  return db.getAll(
    `SELECT quotes.id, number, revision, validUntil, customers.name AS customerName
     FROM ${QUOTE_TABLES_SQL} LEFT JOIN expiryNotifications ON expiryNotifications.quoteId = quotes.id
     WHERE superseded = 0 AND status = 'sent' AND validUntil >= ? AND (scheduledFor IS NULL OR scheduledFor > ?)
     ORDER BY validUntil, number LIMIT ?`,
    [firstValidUntil, now.getTime(), limit],
  );
}

/** @param notifications `[{ quoteId, date }]` */
export function recordScheduledNotifications(db, notifications) {
  return db.runInTransaction(
    async (tx) => {
      for (const { quoteId, date } of notifications) {
        await tx.run(
          `INSERT INTO expiryNotifications (quoteId, scheduledFor) VALUES (?, ?)
           ON CONFLICT (quoteId) DO UPDATE SET scheduledFor = excluded.scheduledFor
           WHERE scheduledFor <> excluded.scheduledFor`,
          [quoteId, date.getTime()],
        );
      }
    },
    { isHousekeeping: true },
  );
}
