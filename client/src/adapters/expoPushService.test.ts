import * as Notifications from "expo-notifications";
import { createExpoPushService } from "./expoPushService";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const REMINDER = {
  id: "brakes",
  title: "Brakes",
  body: "Due today",
  fireAtMs: Date.UTC(2099, 0),
  path: "/garage",
};
const NOTIFICATION = { request: { content: { data: { path: "/ride" } } } };

beforeEach(() => jest.resetAllMocks());

test.each([
  { granted: true, canAskAgain: true, expected: "granted" },
  { granted: false, canAskAgain: true, expected: "undetermined" },
  { granted: false, canAskAgain: false, expected: "denied" },
])("reports the permission as $expected", async ({ expected, ...status }) => {
  library.getPermissionsAsync.mockResolvedValue(status);
  expect(await createExpoPushService().getPermission()).toBe(expected);
});

test("creates the channel before it requests the permission", async () => {
  library.requestPermissionsAsync.mockResolvedValue({ granted: true });
  await createExpoPushService().requestPermission();
  expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test("schedules a future reminder by date, under its id and with its path", async () => {
  await createExpoPushService().schedule(REMINDER);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "brakes",
    content: { title: "Brakes", body: "Due today", sound: true, data: { path: "/garage" } },
    trigger: { type: "date", date: REMINDER.fireAtMs, channelId: "reminders" },
  });
});

test("shows a reminder whose time has passed at once", async () => {
  await createExpoPushService().schedule({ ...REMINDER, fireAtMs: 0 });
  expect(library.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({ channelId: "reminders" });
});

test("cancels a reminder only after its scheduling has finished", async () => {
  const push = createExpoPushService();
  await Promise.all([push.schedule(REMINDER), push.cancelReminder("brakes")]);
  expect(library.scheduleNotificationAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.cancelScheduledNotificationAsync.mock.invocationCallOrder[0],
  );
});

test("cancels all reminders only after a pending scheduling has finished", async () => {
  const push = createExpoPushService();
  await Promise.all([push.schedule(REMINDER), push.cancelAllReminders()]);
  expect(library.scheduleNotificationAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder[0],
  );
});

test("reports the tap that launched the app", () => {
  const handler = jest.fn();
  library.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });
  createExpoPushService().onMessage(handler);
  expect(handler).toHaveBeenCalledWith({ path: "/ride", isOpened: true });
});

test("reports a notification that arrives in the foreground as not opened", () => {
  const handler = jest.fn();
  createExpoPushService().onMessage(handler);
  library.addNotificationReceivedListener.mock.calls[0][0](NOTIFICATION);
  expect(handler).toHaveBeenCalledWith({ path: "/ride", isOpened: false });
});
