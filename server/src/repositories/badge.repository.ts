// SCAFFOLD(activity)
import type { EarnedBadge } from "@kickwatt/core/schemas/badge";
import type { Queryable } from "../db/database";
/** Every earned tier, newest first. */
export async function findEarnedBadges(_db: Queryable, _profileId: string): Promise<EarnedBadge[]> {
  return [];
}
