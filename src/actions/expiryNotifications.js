import { listQuotesToNotify, recordScheduledNotifications } from "../db/expiryNotifications";
import { getQuote } from "../db/quotes";
import { getSettings } from "../db/settings";
import { addCalendarDays, toCalendarDate } from "../domain/calendarDate";
import { formatQuoteNumber } from "../domain/quoteNumber";
import { getExpiryNotificationDate, isQuoteExpired } from "../domain/quoteStatus";

// iOS keeps 64 pending notifications and drops the rest.
const MAX_PENDING_NOTIFICATIONS = 60;

const lastReconciliations = new WeakMap();

/** Returns the nearest quotes whose notification is still in the future. */
function listUpcomingExpiries(db, now) {
  const today = toCalendarDate(now);
  const yesterday = addCalendarDays(today, -1);
  const firstValidUntil = getExpiryNotificationDate(yesterday) > now ? yesterday : today;
  return listQuotesToNotify(db, { firstValidUntil, now, limit: MAX_PENDING_NOTIFICATIONS });
}

function buildNotification(quote, { t }) {
  return {
    id: quote.id,
    quoteId: quote.id,
    date: getExpiryNotificationDate(quote.validUntil),
    title: t("expiry.notificationTitle", { number: formatQuoteNumber(quote) }),
    body: t("expiry.notificationBody", { customerName: quote.customerName }),
    channelName: t("expiry.channelName"),
  };
}

function isSameNotification(pending, expected) {
  return (
    pending?.date.getTime() === expected.date.getTime() &&
    pending.title === expected.title &&
    pending.body === expected.body
  );
}

/** Android delivers 09:00 approximately, so a notification can still be pending after its time. */
async function isAwaitingDelivery(db, quoteId, now) {
  const quote = await getQuote(db, quoteId);
  return quote !== null && isQuoteExpired(quote, now);
}

async function applyExpectedNotifications({ db, services: { notifications, clock }, format }) {
  const { notifyExpiry } = await getSettings(db);
  const isEnabled = notifyExpiry && (await notifications.getPermission()) === "granted";
  const pendingById = new Map((await notifications.listScheduled()).map((pending) => [pending.id, pending]));
  const now = clock.getNow();
  const quotes = isEnabled ? await listUpcomingExpiries(db, now) : [];
  const expectedIds = new Set(quotes.map((quote) => quote.id));

  for (const id of pendingById.keys()) {
    const shouldKeep = expectedIds.has(id) || (isEnabled && (await isAwaitingDelivery(db, id, now)));
    if (!shouldKeep) await notifications.cancel(id);
  }
  const outdatedNotifications = quotes
    .map((quote) => buildNotification(quote, format))
    .filter((expected) => !isSameNotification(pendingById.get(expected.id), expected));
  for (const notification of outdatedNotifications) await notifications.schedule(notification);
  if (outdatedNotifications.length > 0) await recordScheduledNotifications(db, outdatedNotifications);
}

/**
 * Makes the system's pending notifications match the database. A notification's id is its quote's id.
 * Calls run one at a time, so that an earlier one cannot schedule what a later one has cancelled.
 */
export function reconcileExpiryNotifications(app) {
  const { notifications } = app.services;
  const applyNotifications = () => applyExpectedNotifications(app);
  const reconciliation = (lastReconciliations.get(notifications) ?? Promise.resolve()).then(
    applyNotifications,
    applyNotifications,
  );
  lastReconciliations.set(notifications, reconciliation);
  return reconciliation;
}

/** Asks for permission if notifications are on and the user has not answered yet. Returns the permission. */
export async function requestExpiryPermission(app) {
  const { notifications } = app.services;
  const permission = await notifications.getPermission();
  const { notifyExpiry } = await getSettings(app.db);
  if (!notifyExpiry || permission !== "undetermined") return permission;
  const answer = await notifications.requestPermission({ channelName: app.format.t("expiry.channelName") });
  await reconcileExpiryNotifications(app);
  return answer;
}
