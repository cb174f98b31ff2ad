import type { Season } from "@kickwatt/core/schemas/season";
import type { PoolClient } from "pg";
import { queryOptionalRow, type Queryable } from "../db/database";

export function findCurrentSeason(db: Queryable): Promise<Season | null> {
  return queryOptionalRow(
    db,
    `SELECT id, name, starts_at AS "startsAt", ends_at AS "endsAt" FROM seasons WHERE starts_at <= now() AND now() < ends_at`,
  );
}

/** Excludes a curator's season edit, whose rebuild cannot see this transaction's rides. Holders do not block each other. */
export async function lockSeasons(client: PoolClient): Promise<void> {
  await client.query("LOCK TABLE seasons IN SHARE MODE");
}
