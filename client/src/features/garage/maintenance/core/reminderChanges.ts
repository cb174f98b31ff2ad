import type { LocalReminder } from "../../../../ports/PushService";

/** iOS keeps 64 pending notifications for an app, and other features need some of them. */
const MAX_PENDING_REMINDER_COUNT = 56;

/** The fireAtMs with which this phone last scheduled each reminder id. */
export type ScheduledTimes = Record<string, number>;

export interface PlannedReminder extends LocalReminder {
  /** With a time in the past, it fires only if a sign-out kept it from firing on time. */
  isSkippedWhenLate?: boolean;
}

interface ReminderState {
  plannedReminders: PlannedReminder[];
  scheduledTimes: ScheduledTimes;
  /** The reminders that a sign-out cancelled before their time. */
  suspendedIds: string[];
  isEnabled: boolean;
  nowMs: number;
}

/**
 * Compares the planned reminders with the scheduled ones. A reminder that has fired is left alone, so it fires once.
 * A pending one is always scheduled again, because its text may have changed.
 */
export function computeReminderChanges({
  plannedReminders,
  scheduledTimes,
  suspendedIds,
  isEnabled,
  nowMs,
}: ReminderState) {
  const hasFired = ({ id }: LocalReminder) => (scheduledTimes[id] ?? Infinity) <= nowMs;
  const isSkipped = ({ id, fireAtMs, isSkippedWhenLate }: PlannedReminder) =>
    isSkippedWhenLate && fireAtMs <= nowMs && !suspendedIds.includes(id);
  const pendingReminders = plannedReminders
    .filter((reminder) => !hasFired(reminder) && !isSkipped(reminder))
    .sort((a, b) => a.fireAtMs - b.fireAtMs);

  const remindersToSchedule = isEnabled ? pendingReminders.slice(0, MAX_PENDING_REMINDER_COUNT) : [];
  // On Android, a reminder that fires at once does not replace the pending alarm of its id.
  const futureReminders = remindersToSchedule.filter(({ fireAtMs }) => fireAtMs > nowMs);
  const keptIds = [...plannedReminders.filter(hasFired), ...futureReminders].map(({ id }) => id);
  return {
    remindersToSchedule,
    idsToCancel: Object.keys(scheduledTimes).filter((id) => !keptIds.includes(id)),
  };
}
