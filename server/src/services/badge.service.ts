import {
  BADGE_CODES,
  type Achievement,
  type BadgeCode,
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
  updateCelebratedBadges,
} from "../repositories/badge.repository";
import { canViewProfile } from "../repositories/rider.repository";
import type { Viewer } from "../repositories/session.repository";

const RIDE_BADGE_CODES: BadgeCode[] = ["distance", "rides", "longestRide", "hexagons", "climb", "streak"];

/** Awards the ride badges that the rider has reached. Called in the verification transaction. */
export function awardRideBadges(db: Queryable, profileId: string): Promise<void> {
  return insertReachedBadges(db, profileId, RIDE_BADGE_CODES);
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
  return { items: await findEarnedBadges(pool, profileId), nextCursor: null };
}

export function markBadgesCelebrated(
  { pool }: Dependencies,
  viewer: Viewer,
  celebratedUntil: string,
): Promise<void> {
  return updateCelebratedBadges(pool, viewer.id, new Date(celebratedUntil));
}
