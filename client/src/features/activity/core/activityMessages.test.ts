import type { ActivityEvent } from "@kickwatt/core/schemas/activity";
import { createInstance } from "i18next";
import { expect, test } from "vitest";
import activity from "../../../i18n/locales/en/activity.json";
import { createAnnouncement } from "./activityMessages";

const t = await createInstance().init({ lng: "en", defaultNS: "activity", resources: { en: { activity } } });
const formatters = {
  t,
  formatDistanceLabel: (distanceM: number) => `${distanceM / 1000} km`,
  formatRideTitle: (title: string | null) => title ?? "Morning ride",
};

const occurredAt = "2026-06-17T10:00:00.000Z";
const FOLLOW_REQUEST: ActivityEvent = { kind: "followRequest", handle: "theo", occurredAt };
const NEW_FOLLOWER: ActivityEvent = { kind: "newFollower", handle: "noor", occurredAt };

function createVolts(handles: string[], rideId = "ride-1"): ActivityEvent[] {
  return handles.map((handle) => ({
    kind: "volt",
    handle,
    rideId,
    title: null,
    startedAt: occurredAt,
    distanceM: 8400,
    occurredAt,
  }));
}

test.each([
  [["mara"], "<b>mara</b> gave you a volt"],
  [["mara", "jonas"], "<b>mara</b> and <b>jonas</b> gave you volts"],
  [["mara", "jonas", "ines"], "<b>mara</b> and 2 others gave you volts"],
])("volts from %j on one ride link to that ride", (handles, markup) => {
  expect(createAnnouncement(createVolts(handles), [], formatters)).toEqual({
    handle: "mara",
    voltedRideId: "ride-1",
    markup,
    detail: "Morning ride · 8.4 km",
    path: "/rides/ride-1",
  });
});

test("volts on several rides name the latest, and link to Activity", () => {
  const events = [...createVolts(["mara"]), ...createVolts(["jonas"], "ride-2")];

  expect(createAnnouncement(events, [], formatters)).toMatchObject({
    markup: "<b>mara</b> gave you a volt",
    detail: "Morning ride · 1 more update",
    path: "/activity",
  });
});

test("a volt precedes a newer follow, which is counted", () => {
  expect(createAnnouncement([FOLLOW_REQUEST, ...createVolts(["mara"])], [], formatters)).toMatchObject({
    markup: "<b>mara</b> gave you a volt",
    detail: "Morning ride · 1 more update",
  });
});

test("several follows name the latest", () => {
  expect(createAnnouncement([NEW_FOLLOWER, FOLLOW_REQUEST], [], formatters)).toMatchObject({
    markup: "<b>noor</b> started following you",
    detail: "1 more update",
  });
});

test.each([
  ["volts", "<b>theo</b> wants to follow you"],
  ["follows", "<b>mara</b> gave you a volt"],
] as const)("muting %s leaves only the other kind", (mutedKind, expectedMarkup) => {
  const events = [FOLLOW_REQUEST, ...createVolts(["mara"])];

  expect(createAnnouncement(events, [mutedKind], formatters)?.markup).toBe(expectedMarkup);
});

test("a badge has no announcement", () => {
  expect(createAnnouncement([{ kind: "badge", occurredAt }], [], formatters)).toBeNull();
});
