import type { PoolClient } from "pg";
import { executeStatement, queryOptionalRow, queryRows } from "../db/database";

interface SeasonRebuild {
  seasonId: string;
  /** The riders up to this id are done. */
  lastProfileId: string;
}

/** Skips a rebuild that another worker or a curator's open transaction holds. */
export function lockSeasonRebuild(client: PoolClient): Promise<SeasonRebuild | null> {
  return queryOptionalRow(
    client,
    `SELECT season_id AS "seasonId", last_profile_id AS "lastProfileId"
     FROM season_rebuilds LIMIT 1 FOR UPDATE SKIP LOCKED`,
  );
}

/** Locks profiles as lockProfile does, in id order, and returns their ids. */
export async function lockProfilesAfter(
  client: PoolClient,
  profileId: string,
  limit: number,
): Promise<string[]> {
  const sql = "SELECT id FROM profiles WHERE id > $1 ORDER BY id LIMIT $2 FOR NO KEY UPDATE";
  return (await queryRows<{ id: string }>(client, sql, [profileId, limit])).map((profile) => profile.id);
}

export async function updateSeasonRebuild(
  client: PoolClient,
  { seasonId, lastProfileId }: SeasonRebuild,
): Promise<void> {
  await executeStatement(client, "UPDATE season_rebuilds SET last_profile_id = $2 WHERE season_id = $1", [
    seasonId,
    lastProfileId,
  ]);
}

export async function deleteSeasonRebuild(client: PoolClient, seasonId: string): Promise<void> {
  await executeStatement(client, "DELETE FROM season_rebuilds WHERE season_id = $1", [seasonId]);
}
