// SCAFFOLD(rankings)
import type { Queryable } from "../db/database";
/** The rider's world distance rank in the current season, or null without one. */
export async function findSeasonRank(_db: Queryable, _profileId: string): Promise<number | null> {
  return null;
}
