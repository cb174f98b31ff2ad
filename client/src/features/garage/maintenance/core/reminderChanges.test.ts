import { expect, test } from "vitest";
import { computeReminderChanges } from "./reminderChanges";

const STATE = { plannedReminders: [], scheduledTimes: {}, suspendedIds: [], isEnabled: true, nowMs: 1000 };

function createReminder(id: string, fireAtMs: number) {
  return { id, fireAtMs, title: "Brakes due", body: "", path: "/" };
}

test("schedules a new reminder whose time has passed", () => {
  const plannedReminders = [createReminder("brakes", 500)];

  expect(computeReminderChanges({ ...STATE, plannedReminders }).remindersToSchedule).toEqual(
    plannedReminders,
  );
});

test.each([
  { suspendedIds: [], expectedCount: 0 },
  { suspendedIds: ["warranty"], expectedCount: 1 },
])(
  "with suspendedIds $suspendedIds, schedules $expectedCount late reminders that have isSkippedWhenLate",
  ({ suspendedIds, expectedCount }) => {
    const plannedReminders = [{ ...createReminder("warranty", 500), isSkippedWhenLate: true }];

    const changes = computeReminderChanges({ ...STATE, plannedReminders, suspendedIds });

    expect(changes.remindersToSchedule).toHaveLength(expectedCount);
  },
);

test("schedules a pending reminder again under the same id", () => {
  const plannedReminders = [createReminder("brakes", 2000)];

  const changes = computeReminderChanges({ ...STATE, plannedReminders, scheduledTimes: { brakes: 2000 } });

  expect(changes).toEqual({ remindersToSchedule: plannedReminders, idsToCancel: [] });
});

test.each([true, false])("leaves a fired reminder alone when isEnabled is %s", (isEnabled) => {
  const plannedReminders = [createReminder("brakes", 1000)];

  const changes = computeReminderChanges({
    ...STATE,
    plannedReminders,
    isEnabled,
    scheduledTimes: { brakes: 900 },
  });

  expect(changes).toEqual({ remindersToSchedule: [], idsToCancel: [] });
});

test("cancels the pending time of a reminder that has become due early", () => {
  const plannedReminders = [createReminder("brakes", 1000)];

  const changes = computeReminderChanges({ ...STATE, plannedReminders, scheduledTimes: { brakes: 2000 } });

  expect(changes).toEqual({ remindersToSchedule: plannedReminders, idsToCancel: ["brakes"] });
});

test("cancels a reminder that is no longer planned", () => {
  expect(computeReminderChanges({ ...STATE, scheduledTimes: { brakes: 2000 } }).idsToCancel).toEqual([
    "brakes",
  ]);
});

test("cancels a pending reminder when isEnabled is false", () => {
  const state = { plannedReminders: [createReminder("brakes", 2000)], scheduledTimes: { brakes: 2000 } };

  const changes = computeReminderChanges({ ...STATE, ...state, isEnabled: false });

  expect(changes).toEqual({ remindersToSchedule: [], idsToCancel: ["brakes"] });
});

test("schedules only the 56 earliest of 100 reminders", () => {
  const plannedReminders = Array.from({ length: 100 }, (_, index) =>
    createReminder(`item${index}`, 2100 - index),
  );

  const { remindersToSchedule } = computeReminderChanges({ ...STATE, plannedReminders });

  expect(remindersToSchedule).toHaveLength(56);
  expect(remindersToSchedule.at(-1)?.fireAtMs).toBe(2056);
});
