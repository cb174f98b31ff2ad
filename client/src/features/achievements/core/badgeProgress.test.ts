import {
  BADGE_TIERS,
  type Achievement,
  type BadgeCode,
  type EarnedBadge,
} from "@kickwatt/core/schemas/badge";
import { expect, test } from "vitest";
import { getBadgeProgress, listNearestBadges, selectHighestTiers } from "./badgeProgress";

const earnedAt = "2026-06-17T10:00:00.000Z";

/** The thresholds are 10, 100 and 1000. */
function createAchievement(code: BadgeCode, value: number, earnedTierCount: number): Achievement {
  const badges = BADGE_TIERS.map((tier, index) => ({
    code,
    tier,
    threshold: 10 ** (index + 1),
    earnedAt: index < earnedTierCount ? earnedAt : null,
    rideId: null,
    isCelebrated: false,
  }));
  return { code, value, badges };
}

test("progress refers to silver when bronze is earned, even after the value fell below bronze", () => {
  expect(getBadgeProgress(createAchievement("rides", 5, 1))).toMatchObject({
    badge: { tier: "silver" },
    fraction: 0.05,
  });
});

test("the nearest badges are ordered by fraction and omit completed achievements", () => {
  const nearestBadges = listNearestBadges([
    createAchievement("distance", 2000, 3),
    createAchievement("rides", 50, 1),
    createAchievement("hexagons", 9, 0),
  ]);

  expect(nearestBadges.map(({ badge }) => badge.code)).toEqual(["hexagons", "rides"]);
});

test("selectHighestTiers keeps one badge for each code", () => {
  const badges: EarnedBadge[] = [
    { code: "rides", tier: "bronze", earnedAt },
    { code: "climb", tier: "bronze", earnedAt },
    { code: "rides", tier: "silver", earnedAt },
  ];

  expect(selectHighestTiers(badges)).toEqual([badges[1], badges[2]]);
});
