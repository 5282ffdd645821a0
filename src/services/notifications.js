import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "quote-expiry";
const isAndroid = Platform.OS === "android";

// Without a handler, a notification that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates the Android channel, or renames it after a change of language. */
async function saveChannel(name) {
  if (!isAndroid) return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function getPermission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!isAndroid || status !== "denied" || !canAskAgain) return status;
  // Android 13 also says "denied" before the first request. The channel exists only once the app has asked.
  return (await Notifications.getNotificationChannelAsync(CHANNEL_ID)) ? "denied" : "undetermined";
}

async function requestPermission({ channelName }) {
  await saveChannel(channelName);
  const { status } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return status;
}

// The date is kept in the notification's data, because iOS reports a date trigger as a time interval.
async function listScheduled() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content: { title, body, data } }) => ({
    id: identifier,
    date: new Date(data.scheduledFor),
    title,
    body,
  }));
}

/** Replaces any notification with the same `id`. `date` must be in the future. */
async function schedule({ id, date, title, body, quoteId, channelName }) {
  await saveChannel(channelName);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { quoteId, scheduledFor: date.getTime() } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

/** Calls `listener(quoteId)` for every tap, including the one that launched the app. */
function subscribeToTaps(listener) {
  function reportTap(response) {
    // Otherwise the next subscriber, after a restore for example, would receive the same tap again.
    Notifications.clearLastNotificationResponse();
    const quoteId = response.notification.request.content.data?.quoteId;
    if (quoteId) listener(quoteId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

export const notifications = {
  getPermission,
  requestPermission,
  listScheduled,
  schedule,
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  subscribeToTaps,
};
