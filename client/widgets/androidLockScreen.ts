import { Mutex } from "async-mutex";
import * as Notifications from "expo-notifications";
import { t } from "i18next";
import { joinQuantity } from "../src/format/quantities";
import type { LockScreen, LockScreenContent } from "../src/ports/LockScreen";

const CHANNEL_ID = "running-ride";
const NOTIFICATION_ID = "running-ride";
/** Android presents a notification up to this long after scheduleNotificationAsync has resolved. */
const MAX_PRESENTATION_DELAY_MS = 1000;

async function postNotification(content: LockScreenContent): Promise<void> {
  const { status, distance, elapsedTime, averageSpeed, expiry } = content;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t("lockScreen.channel", { ns: "recording" }),
    // A lock screen can hide the LOW importance.
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
  const body = `${joinQuantity(distance)} · ${joinQuantity(elapsedTime)} · ${averageSpeed.label} ${joinQuantity(averageSpeed)}`;
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { title: status.label, body, sound: false, sticky: true, autoDismiss: false },
    trigger: { channelId: CHANNEL_ID },
  });
  // The notification outlives the process. This one then replaces it, and can be swiped away.
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { title: expiry.label, body, sound: false },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: expiry.timeMs,
      channelId: CHANNEL_ID,
    },
  });
}

async function removeNotification(): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID);
  await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
}

/** An ongoing notification beside that of the location service, whose text cannot change in the background. */
export function createAndroidLockScreen(): LockScreen {
  const mutex = new Mutex();
  let isShown = false;
  return {
    showRide(content) {
      isShown = true;
      return mutex.runExclusive(() => postNotification(content));
    },

    async removeRide() {
      const wasShown = isShown;
      isShown = false;
      await mutex.runExclusive(removeNotification);
      if (!wasShown) return;
      await new Promise((resolve) => setTimeout(resolve, MAX_PRESENTATION_DELAY_MS));
      if (!isShown) await mutex.runExclusive(removeNotification);
    },
  };
}
