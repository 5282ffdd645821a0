import { isBackupReminderDue } from "../../src/domain/backupReminder";

const FIRST_OF_MARCH = new Date(2026, 2, 1, 18, 0).getTime();
const CHANGED = { firstChangeSinceBackupAt: FIRST_OF_MARCH, backupReminderDismissedAt: null };
const DISMISSED = { ...CHANGED, backupReminderDismissedAt: new Date(2026, 3, 1).getTime() };

test.each([
  ["without changes", { ...CHANGED, firstChangeSinceBackupAt: null }, new Date(2030, 0, 1), false],
  ["29 days after the first change", CHANGED, new Date(2026, 2, 30, 23, 59), false],
  ["30 days after the first change", CHANGED, new Date(2026, 2, 31, 0, 0), true],
  ["29 days after a dismissal", DISMISSED, new Date(2026, 3, 30), false],
  ["30 days after a dismissal", DISMISSED, new Date(2026, 4, 1), true],
])("whether the reminder is due %s", (description, settings, now, isExpected) => {
  expect(isBackupReminderDue(settings, now)).toBe(isExpected);
});
