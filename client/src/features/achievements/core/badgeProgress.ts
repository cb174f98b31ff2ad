import { BADGE_TIERS, type Achievement, type Badge, type EarnedBadge } from "@kickwatt/core/schemas/badge";

export interface BadgeProgress {
  /** The lowest tier that is not earned. */
  badge: Badge;
  value: number;
  /** From 0 to 1. */
  fraction: number;
}

export function isEarned(badge: Badge): badge is Badge & EarnedBadge {
  return badge.earnedAt !== null;
}

/** Returns null when every tier is earned. */
export function getBadgeProgress({ value, badges }: Achievement): BadgeProgress | null {
  const badge = badges.find(({ earnedAt }) => earnedAt === null);
  return badge ? { badge, value, fraction: Math.min(1, value / badge.threshold) } : null;
}

/** The next tier of each achievement, nearest to completion first. */
export function listNearestBadges(achievements: Achievement[]): BadgeProgress[] {
  return achievements
    .flatMap((achievement) => getBadgeProgress(achievement) ?? [])
    .sort((first, second) => second.fraction - first.fraction);
}

/** Keeps the highest tier of each code, in the order of badges. */
export function selectHighestTiers<Item extends EarnedBadge>(badges: Item[]): Item[] {
  const isSuperseded = ({ code, tier }: Item) =>
    badges.some(
      (other) => other.code === code && BADGE_TIERS.indexOf(other.tier) > BADGE_TIERS.indexOf(tier),
    );
  return badges.filter((badge) => !isSuperseded(badge));
}

/** The earned badges that the server does not list as celebrated, oldest first. */
export function listUncelebratedBadges(achievements: Achievement[]): (Badge & EarnedBadge)[] {
  return achievements
    .flatMap(({ badges }) => badges.filter(isEarned))
    .filter(({ isCelebrated }) => !isCelebrated)
    .sort((first, second) => Date.parse(first.earnedAt) - Date.parse(second.earnedAt));
}
