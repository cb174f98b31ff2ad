import {
  BADGE_CODES,
  RIDE_BADGE_CODES,
  type Achievement,
  type EarnedBadge,
} from "@kickwatt/core/schemas/badge";
import type { Page } from "@kickwatt/core/schemas/common";
import type { Dependencies } from "../composition/dependencies";
import type { Queryable } from "../db/database";
import { ApiError } from "../http/ApiError";
import {
  findBadges,
  findEarnedBadges,
  getProgressValues,
  insertReachedBadges,
  rebuildRideBadges,
  updateCelebratedBadges,
} from "../repositories/badge.repository";
import { canViewProfile } from "../repositories/rider.repository";
import { addRideToTotals, rebuildRideTotals } from "../repositories/rideTotals.repository";
import type { Viewer } from "../repositories/session.repository";

/**
 * Counts a ride whose first verdict is Verified, at a cost that does not grow with its owner's history. Call it once,
 * with the profile locked and its cell_count up to date.
 */
export async function awardRideBadges(db: Queryable, ride: { id: string; ownerId: string }): Promise<void> {
  await addRideToTotals(db, ride.id);
  await insertReachedBadges(db, ride.ownerId, RIDE_BADGE_CODES, ride.id);
}

/** Awards and withdraws ride badges from all verified rides. Call it after an edit or a deletion, with the profile locked. */
export async function recomputeRideBadges(db: Queryable, profileId: string): Promise<void> {
  await rebuildRideTotals(db, profileId);
  await rebuildRideBadges(db, profileId);
}

export async function listAchievements({ pool }: Dependencies, viewer: Viewer): Promise<Page<Achievement>> {
  // In this order, a value never includes a ride whose badge is missing from the response.
  const values = await getProgressValues(pool, viewer.id);
  const badges = await findBadges(pool, viewer.id);
  const items = BADGE_CODES.map((code) => ({
    code,
    value: values[code],
    badges: badges.filter((badge) => badge.code === code),
  }));
  return { items, nextCursor: null };
}

export async function listProfileBadges(
  { pool }: Dependencies,
  viewer: Viewer,
  profileId: string,
): Promise<Page<EarnedBadge>> {
  if (!(await canViewProfile(pool, viewer.id, profileId))) {
    throw new ApiError("not_found", `profile ${profileId} not found`);
  }
  return { items: await findEarnedBadges(pool, viewer.id, profileId), nextCursor: null };
}

export function markBadgesCelebrated(
  { pool }: Dependencies,
  viewer: Viewer,
  celebratedUntil: string,
): Promise<void> {
  return updateCelebratedBadges(pool, viewer.id, new Date(celebratedUntil));
}
