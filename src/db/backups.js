import { updateSettings } from "./settings";

/** Returns `{ customers, jobs, quotes, priceItems, photos }`. A quote counts once, whatever its revisions. */
export function countRecords(db) {
  return db.getFirst(`
    SELECT
      (SELECT count(*) FROM customers) AS customers,
      (SELECT count(*) FROM jobs) AS jobs,
      (SELECT count(*) FROM quotes WHERE superseded = 0) AS quotes,
      (SELECT count(*) FROM priceItems) AS priceItems,
      (SELECT count(*) FROM photos) AS photos`);
}

/** Records that a backup made at `createdAt` holds all of the data. */
export function recordBackup(db, createdAt) {
  return updateSettings(
    db,
    { lastBackupAt: createdAt, firstChangeSinceBackupAt: null, backupReminderDismissedAt: null },
    { isHousekeeping: true },
  );
}

export function dismissBackupReminder(db) {
  return updateSettings(db, { backupReminderDismissedAt: db.getNow().getTime() }, { isHousekeeping: true });
}
