import { expect, test } from "vitest";
import { getItemReminderTimeMs, getWarrantyReminderTiming } from "./reminderTimes";

// A timestamp without an offset is parsed in the local time zone.
const NOW_MS = Date.parse("2026-03-21T18:30");
const ITEM = { intervalKm: 300, intervalDays: 14, lastDoneDate: "2026-03-20", distanceSinceDoneKm: 299.9 };

test("a day interval fires at 09:00 on its due date", () => {
  expect(getItemReminderTimeMs(ITEM, NOW_MS)).toBe(Date.parse("2026-04-03T09:00"));
});

test("a distance interval has no time until it is reached", () => {
  expect(getItemReminderTimeMs({ ...ITEM, intervalDays: null }, NOW_MS)).toBeNull();
});

test("a reached distance interval fires at once, ahead of the day interval", () => {
  expect(getItemReminderTimeMs({ ...ITEM, distanceSinceDoneKm: 300 }, NOW_MS)).toBe(NOW_MS);
});

test("a warranty reminder fires at 09:00, 30 days before the end", () => {
  expect(getWarrantyReminderTiming("2026-05-31", NOW_MS)).toEqual({
    fireAtMs: Date.parse("2026-05-01T09:00"),
    remainingDays: 30,
  });
});

test("a late warranty reminder counts the days from today", () => {
  expect(getWarrantyReminderTiming("2026-04-10", NOW_MS)?.remainingDays).toBe(20);
});

test("a warranty that has ended has no reminder", () => {
  expect(getWarrantyReminderTiming("2026-03-20", NOW_MS)).toBeNull();
});
