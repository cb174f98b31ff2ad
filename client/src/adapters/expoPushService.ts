import { Mutex } from "async-mutex";
import * as Notifications from "expo-notifications";
import { t } from "i18next";
import type { LocalReminder, NotificationPermission, PushMessage, PushService } from "../ports/PushService";

const CHANNEL_ID = "reminders";

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

/** Android 13 shows its permission prompt only once a channel exists. On iOS the call does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t("reminderChannel"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleReminder({ id, title, body, fireAtMs, path }: LocalReminder): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger:
      fireAtMs > Date.now()
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAtMs, channelId: CHANNEL_ID }
        : { channelId: CHANNEL_ID },
  });
}

async function removeAllNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function subscribeToMessages(handler: (message: PushMessage) => void): () => void {
  function reportNotification(notification: Notifications.Notification, isOpened: boolean): void {
    const path = notification.request.content.data?.path;
    if (typeof path === "string") handler({ path, isOpened });
  }

  function reportResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    reportNotification(response.notification, true);
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) => reportNotification(notification, false)),
    Notifications.addNotificationResponseReceivedListener(reportResponse),
  ];
  reportResponse(Notifications.getLastNotificationResponse());
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Local notifications only: with no push vendor there is no device token to register. */
export function createExpoPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // A cancellation must run after the scheduling of the same reminder.
  const mutex = new Mutex();

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    register: createChannel,
    onMessage: subscribeToMessages,
    schedule: (reminder) => mutex.runExclusive(() => scheduleReminder(reminder)),
    cancelReminder: (reminderId) =>
      mutex.runExclusive(() => Notifications.cancelScheduledNotificationAsync(reminderId)),
    dismissReminder: (reminderId) =>
      mutex.runExclusive(() => Notifications.dismissNotificationAsync(reminderId)),
    cancelAllReminders: () => mutex.runExclusive(removeAllNotifications),

    async requestPermission() {
      await createChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
  };
}
