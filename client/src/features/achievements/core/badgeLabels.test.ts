import type { Badge, BadgeCode } from "@kickwatt/core/schemas/badge";
import type { Units } from "@kickwatt/core/units/conversions";
import { createInstance } from "i18next";
import { expect, test } from "vitest";
import achievements from "../../../i18n/locales/en/achievements.json";
import { createBadgeLabels } from "./badgeLabels";

const t = await createInstance().init({
  lng: "en",
  defaultNS: "achievements",
  resources: { en: { achievements } },
});

function createBadge(code: BadgeCode, threshold: number): Badge {
  return { code, threshold, tier: "silver", earnedAt: null, rideId: null, isCelebrated: false };
}

test.each<[BadgeCode, number, number, Units, string]>([
  ["hexagons", 242, 250, "km", "8 hexagons to Silver"],
  ["voltsGiven", 9, 10, "km", "Give 1 volt for Silver"],
  ["voltsReceived", 96, 100, "km", "4 volts from friends to Silver"],
  ["distance", 16_600, 25_000, "km", "8.4 km to Silver"],
  ["distance", 0, 25_000, "mi", "15.5 mi to Silver"],
  ["distance", 24_999, 25_000, "km", "0.1 km to Silver"],
  ["climb", 150, 250, "mi", "328 ft uphill to Silver"],
  ["climb", 249.9, 250, "km", "1 m uphill to Silver"],
  ["longestRide", 12_000, 20_000, "km", "20 km in one ride for Silver"],
  ["rides", 30, 25, "km", "1 ride to Silver"],
])("%s at %d of %d in %s is labelled %j", (code, value, threshold, units, expectedLabel) => {
  const progress = { badge: createBadge(code, threshold), value, fraction: value / threshold };

  expect(createBadgeLabels(t, units, "en").formatRemaining(progress)).toBe(expectedLabel);
});

test("a goal groups the digits of its threshold", () => {
  expect(createBadgeLabels(t, "km", "en").formatGoal(createBadge("distance", 1_000_000))).toBe(
    "Ride 1,000 km in total",
  );
});
