import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import createNotifications from "../../src/device/createNotifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

const NOTIFICATION = { id: "arrival-1", title: "Arrived at Soho", body: "5 days to go" };
const EXPECTED_REQUEST = {
  identifier: "arrival-1",
  content: { title: "Arrived at Soho", body: "5 days to go" },
};
let notifications;

beforeEach(() => {
  jest.resetAllMocks();
  notifications = createNotifications();
});

test("shows a banner while the app is in the foreground", async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("reports undetermined for Android 13's denied status before the first prompt", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: true });

  expect(await notifications.getPermission()).toBe("undetermined");
});

test("returns the new permission from a request", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: "granted" });

  expect(await notifications.requestPermission()).toBe("granted");
});

test.each([
  ["requestPermission", Notifications.requestPermissionsAsync],
  ["present", Notifications.scheduleNotificationAsync],
])("%s creates the channel first, on Android only", async (method, libraryFunction) => {
  let channelIds;
  libraryFunction.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { status: "granted" };
  });
  await notifications[method](NOTIFICATION);

  expect(channelIds).toEqual(Platform.select({ android: ["visits"], ios: [] }));
});

test("presents a notification with an immediate trigger", async () => {
  await notifications.present(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    ...EXPECTED_REQUEST,
    trigger: { channelId: "visits" },
  });
});

test("schedules a notification with a date trigger", async () => {
  await notifications.schedule({ ...NOTIFICATION, timeMs: 5000 });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    ...EXPECTED_REQUEST,
    trigger: { type: "date", date: 5000, channelId: "visits" },
  });
});

test("rejects when the system refuses to schedule", async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValue(new Error("Failed to schedule"));

  await expect(notifications.schedule({ ...NOTIFICATION, timeMs: 0 })).rejects.toThrow(
    "Failed to schedule",
  );
});

test("cancels a pending notification by id", async () => {
  await notifications.cancel("departure-1");

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("departure-1");
});

test("cancelAll clears pending and delivered notifications", async () => {
  await notifications.cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
