import { isBackupReminderDue } from "../../src/domain/backupReminder";

const FIRST_OF_MARCH = new Date(2026, 2, 1, 18, 0).getTime();
const CHANGED = { firstChangeSinceBackupAt: FIRST_OF_MARCH, backupReminderDismissedAt: null };
const DISMISSED = { ...CHANGED, backupReminderDismissedAt: new Date(2026, 3, 1).getTime() };

test.each([
  ["without changes", { ...CHANGED, firstChangeSinceBackupAt: null }, "2030-01-01", false],
  ["29 days after the first change", CHANGED, "2026-03-30", false],
  ["30 days after the first change", CHANGED, "2026-03-31", true],
  ["29 days after a dismissal", DISMISSED, "2026-04-30", false],
  ["30 days after a dismissal", DISMISSED, "2026-05-01", true],
])("whether the reminder is due %s", (description, settings, today, isExpected) => {
  expect(isBackupReminderDue(settings, today)).toBe(isExpected);
});
