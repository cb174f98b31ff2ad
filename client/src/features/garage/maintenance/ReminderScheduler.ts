import { Mutex } from "async-mutex";
import type { DeviceServices } from "../../../ports/DeviceServices";
import { computeReminderChanges, type PlannedReminder } from "./core/reminderChanges";
import { loadReminderStore } from "./reminderStore";

interface ReminderSync {
  plannedReminders: PlannedReminder[];
  isEnabled: boolean;
  /** Aborted when a later sync replaces this one, and at sign-out. */
  signal: AbortSignal;
}

/** Keeps one rider's maintenance and warranty reminders equal to a plan. Syncs run one at a time. */
export class ReminderScheduler {
  private readonly mutex = new Mutex();

  constructor(
    private readonly services: Pick<DeviceServices, "push" | "crashReporter">,
    private readonly profileId: string,
  ) {}

  enqueueSync(sync: ReminderSync): void {
    this.mutex.runExclusive(() => this.runSync(sync)).catch(this.services.crashReporter.reportError);
  }

  private async runSync({ signal, ...plan }: ReminderSync): Promise<void> {
    const { push } = this.services;
    if (signal.aborted) return;
    const store = await loadReminderStore(this.profileId);
    const changes = computeReminderChanges({ ...plan, ...store.getState(), nowMs: Date.now() });

    for (const id of changes.idsToCancel) {
      await push.cancelReminder(id);
      const { [id]: _cancelledTime, ...scheduledTimes } = store.getState().scheduledTimes;
      await store.setState({ scheduledTimes });
    }
    for (const reminder of changes.remindersToSchedule) {
      if (signal.aborted) return;
      await push.schedule(reminder);
      const { scheduledTimes, suspendedIds } = store.getState();
      await store.setState({
        scheduledTimes: { ...scheduledTimes, [reminder.id]: reminder.fireAtMs },
        suspendedIds: suspendedIds.filter((id) => id !== reminder.id),
      });
    }
  }
}
