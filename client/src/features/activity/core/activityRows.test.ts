import type { ActivityItem } from "@kickwatt/core/schemas/activity";
import { expect, test } from "vitest";
import { createActivityRows } from "./activityRows";

const ITEMS: ActivityItem[] = ["2026-06-17", "2026-06-16", "2026-06-15"].map((date) => ({
  kind: "badge",
  id: date,
  occurredAt: `${date}T00:00:00.000Z`,
  code: "rides",
  tier: "bronze",
}));

test("an item at readUntil starts the Earlier section", () => {
  expect(createActivityRows(ITEMS, "2026-06-16T00:00:00.000Z")).toMatchObject([
    { section: "new", isFirstInSection: true, isLastInSection: true },
    { section: "earlier", isFirstInSection: true, isLastInSection: false },
    { section: "earlier", isFirstInSection: false, isLastInSection: true },
  ]);
});

test("no item is new while readUntil is unknown", () => {
  expect(createActivityRows(ITEMS, undefined).map(({ section }) => section)).toEqual([
    "earlier",
    "earlier",
    "earlier",
  ]);
});
