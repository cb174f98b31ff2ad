import type { ActivityEvent } from "@kickwatt/core/schemas/activity";
import { createInstance } from "i18next";
import { expect, test } from "vitest";
import activity from "../../../i18n/locales/en/activity.json";
import { createAnnouncement } from "./activityMessages";

const t = await createInstance().init({ lng: "en", defaultNS: "activity", resources: { en: { activity } } });
const formatters = { t, formatDistanceLabel: (distanceM: number) => `${distanceM / 1000} km` };

const occurredAt = "2026-06-17T10:00:00.000Z";
const FOLLOW_REQUEST: ActivityEvent = { kind: "followRequest", handle: "theo", occurredAt };
const NEW_FOLLOWER: ActivityEvent = { kind: "newFollower", handle: "noor", occurredAt };

function createVolts(handles: string[], rideId = "ride-1"): ActivityEvent[] {
  return handles.map((handle) => ({ kind: "volt", handle, rideId, distanceM: 8400, occurredAt }));
}

test.each([
  [["mara"], "mara gave your 8.4\u00a0km ride a volt"],
  [["mara", "jonas"], "mara and jonas gave your 8.4\u00a0km ride a volt"],
  [["mara", "jonas", "ines"], "mara, jonas and 1 other gave your 8.4\u00a0km ride a volt"],
  [["mara", "jonas", "ines", "kai"], "mara, jonas and 2 others gave your 8.4\u00a0km ride a volt"],
])("volts from %j on one ride link to that ride", (handles, message) => {
  expect(createAnnouncement(createVolts(handles), [], formatters)).toEqual({
    kind: "volts",
    message,
    path: "/rides/ride-1",
  });
});

test("volts on several rides link to Activity", () => {
  const events = [...createVolts(["mara"]), ...createVolts(["mara"], "ride-2")];

  expect(createAnnouncement(events, [], formatters)).toMatchObject({
    message: "Your rides got 2 new volts",
    path: "/activity",
  });
});

test("a volt precedes a newer follow, which is counted", () => {
  expect(createAnnouncement([FOLLOW_REQUEST, ...createVolts(["mara"])], [], formatters)).toMatchObject({
    message: "mara gave your 8.4\u00a0km ride a volt, plus 1 more update",
    path: "/activity",
  });
});

test("several follows name the latest", () => {
  expect(createAnnouncement([NEW_FOLLOWER, FOLLOW_REQUEST], [], formatters)?.message).toBe(
    "noor started following you, plus 1 more update",
  );
});

test.each([
  ["volts", "theo wants to follow you"],
  ["follows", "mara gave your 8.4\u00a0km ride a volt"],
] as const)("muting %s leaves only the other kind", (mutedKind, expectedMessage) => {
  const events = [FOLLOW_REQUEST, ...createVolts(["mara"])];

  expect(createAnnouncement(events, [mutedKind], formatters)?.message).toBe(expectedMessage);
});

test("a badge has no announcement", () => {
  expect(createAnnouncement([{ kind: "badge", occurredAt }], [], formatters)).toBeNull();
});
