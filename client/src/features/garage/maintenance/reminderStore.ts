import { loadProfileStore } from "../../../storage/profileStorage";
import type { ScheduledTimes } from "./core/reminderChanges";

const INITIAL_STATE: { scheduledTimes: ScheduledTimes; suspendedIds: string[] } = {
  scheduledTimes: {},
  suspendedIds: [],
};

export function loadReminderStore(profileId: string) {
  return loadProfileStore(profileId, "maintenanceReminders", INITIAL_STATE);
}

/** Records that a sign-out cancels the pending reminders, so that they do not count as fired when their time passes. */
export async function suspendPendingReminders(profileId: string): Promise<void> {
  const store = await loadReminderStore(profileId);
  const { scheduledTimes, suspendedIds } = store.getState();
  const firedTimes = Object.fromEntries(
    Object.entries(scheduledTimes).filter(([, fireAtMs]) => fireAtMs <= Date.now()),
  );
  const pendingIds = Object.keys(scheduledTimes).filter((id) => !(id in firedTimes));
  await store.setState({ scheduledTimes: firedTimes, suspendedIds: [...suspendedIds, ...pendingIds] });
}
