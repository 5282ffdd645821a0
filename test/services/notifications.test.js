import * as Notifications from "expo-notifications";
import { notifications } from "../../src/services/notifications";
import { testOnAndroid, testOnIos } from "./platformTests";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
const DATE = new Date("2026-03-31T06:00:00Z");
const NOTIFICATION = { id: "n1", date: DATE, title: "Expired", body: "Q-1", quoteId: "q1", channelName: "Expiry" };
const TAP_RESPONSE = { notification: { request: { content: { data: { quoteId: "q1" } } } } };

beforeEach(() => jest.resetAllMocks());

test("a notification is shown while the app is open", async () => {
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test("schedule uses a date trigger on the expiry channel", async () => {
  await notifications.schedule(NOTIFICATION);
  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    identifier: "n1",
    trigger: { type: "date", date: DATE, channelId: "quote-expiry" },
  });
});

test("listScheduled returns the date that was scheduled, whatever the native trigger is", async () => {
  await notifications.schedule(NOTIFICATION);
  const [[request]] = Notifications.scheduleNotificationAsync.mock.calls;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ ...request, trigger: { seconds: 60 } }]);
  expect(await notifications.listScheduled()).toEqual([{ id: "n1", date: DATE, title: "Expired", body: "Q-1" }]);
});

testOnAndroid("Android creates the channel before it asks for permission", async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    status: Notifications.setNotificationChannelAsync.mock.calls.length > 0 ? "granted" : "denied",
  }));
  expect(await notifications.requestPermission({ channelName: "Expiry" })).toBe("granted");
});

testOnAndroid("Android's denied status before the first request is undetermined", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: true });
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  expect(await notifications.getPermission()).toBe("undetermined");
});

testOnAndroid("Android's denied status after a request is denied", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: true });
  Notifications.getNotificationChannelAsync.mockResolvedValue({ id: "quote-expiry" });
  expect(await notifications.getPermission()).toBe("denied");
});

testOnIos("iOS reports the system's status", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: "undetermined", canAskAgain: true });
  expect(await notifications.getPermission()).toBe("undetermined");
});

test("a tap reports its quote", () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](TAP_RESPONSE);
  expect(listener.mock.calls).toEqual([["q1"]]);
});

test("the tap that launched the app is reported only to the first subscriber", () => {
  Notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([["q1"]]);
});
