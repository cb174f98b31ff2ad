import type { ActivityEvent } from "@kickwatt/core/schemas/activity";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Mutex } from "async-mutex";
import { getProfileStorageKey } from "../../storage/profileStorage";

const mutex = new Mutex();

/**
 * Returns the unread events that no earlier call has returned, so that a toast and a notification never announce the
 * same one. The first call for a rider on a phone returns none: the bell alone shows the backlog.
 */
export function claimNewEvents(profileId: string, unreadEvents: ActivityEvent[]): Promise<ActivityEvent[]> {
  const storageKey = getProfileStorageKey(profileId, "activityAnnouncedUntil");
  return mutex.runExclusive(async () => {
    const storedText = await AsyncStorage.getItem(storageKey);
    const newEvents = unreadEvents.filter((event) => Date.parse(event.occurredAt) > Number(storedText));
    if (newEvents.length > 0 || storedText === null) {
      const announcedUntilMs = Math.max(0, ...newEvents.map((event) => Date.parse(event.occurredAt)));
      await AsyncStorage.setItem(storageKey, String(announcedUntilMs));
    }
    return storedText === null ? [] : newEvents;
  });
}
