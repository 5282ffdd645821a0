/** `history` records every schedule call. A notification is pending until `clock` reaches its date. */
export function createFakeNotifications(clock) {
  const scheduledById = new Map();
  const listeners = new Set();
  let permission = "undetermined";
  let permissionAnswer = "granted";
  let unhandledQuoteId = null;

  const notifications = {
    history: [],
    permissionRequestCount: 0,
    setPermission(value) {
      permission = value;
    },
    /** Sets what the user answers when the system asks: "granted" or "denied". */
    setPermissionAnswer(value) {
      permissionAnswer = value;
    },
    /** Before anything subscribes, this is the tap that launched the app. */
    simulateTap(quoteId) {
      if (listeners.size === 0) unhandledQuoteId = quoteId;
      for (const listener of listeners) listener(quoteId);
    },

    getPermission: async () => permission,

    async requestPermission() {
      notifications.permissionRequestCount += 1;
      if (permission === "undetermined") permission = permissionAnswer;
      return permission;
    },

    listScheduled: async () =>
      [...scheduledById.values()]
        .filter(({ date }) => date > clock.getNow())
        .map(({ id, date, title, body }) => ({ id, date, title, body })),

    async schedule(notification) {
      if (notification.date <= clock.getNow()) throw new Error(`date is not in the future: ${notification.date}`);
      scheduledById.set(notification.id, notification);
      notifications.history.push(notification);
    },

    cancel: async (id) => void scheduledById.delete(id),

    subscribeToTaps(listener) {
      listeners.add(listener);
      if (unhandledQuoteId) listener(unhandledQuoteId);
      unhandledQuoteId = null;
      return () => void listeners.delete(listener);
    },
  };
  return notifications;
}
