import { addCalendarDays, toCalendarDate } from "./calendarDate";

const REMINDER_INTERVAL_DAYS = 30;

/** True from 30 days after the first change that no backup holds. Dismissing the reminder restarts the interval. */
export function isBackupReminderDue({ firstChangeSinceBackupAt, backupReminderDismissedAt }, today) {
  if (firstChangeSinceBackupAt === null) return false;
  const intervalStart = toCalendarDate(Math.max(firstChangeSinceBackupAt, backupReminderDismissedAt ?? 0));
  return today >= addCalendarDays(intervalStart, REMINDER_INTERVAL_DAYS);
}
