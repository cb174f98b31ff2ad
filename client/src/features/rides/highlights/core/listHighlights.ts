import { BADGE_TIERS, type BadgeCode, type BadgeTier } from "@kickwatt/core/schemas/badge";
import type { Ride } from "@kickwatt/core/schemas/ride";

const MIN_STREAK_DAY_COUNT = 3;

export type Highlight =
  | { kind: "badge"; code: BadgeCode; tier: BadgeTier }
  | { kind: "firstRide" | "longestRide" }
  | { kind: "streak" | "hexagons"; count: number };

/** A ride's highlights, most notable first. */
export function listHighlights({
  highlights,
  newCellCount,
}: Pick<Ride, "highlights" | "newCellCount">): Highlight[] {
  const { badges = [], isFirstRide, isLongestRide, streakDayCount = 0 } = highlights ?? {};
  const list: Highlight[] = [...badges]
    .sort((first, second) => BADGE_TIERS.indexOf(second.tier) - BADGE_TIERS.indexOf(first.tier))
    .map((badge) => ({ kind: "badge", ...badge }));
  if (isFirstRide) list.push({ kind: "firstRide" });
  if (isLongestRide) list.push({ kind: "longestRide" });
  if (streakDayCount >= MIN_STREAK_DAY_COUNT) list.push({ kind: "streak", count: streakDayCount });
  if (newCellCount > 0) list.push({ kind: "hexagons", count: newCellCount });
  return list;
}
