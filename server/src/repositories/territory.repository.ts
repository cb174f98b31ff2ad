import type { Territory } from "@kickwatt/core/schemas/territory";
import { queryOptionalRow, queryRow, type Queryable } from "../db/database";

export async function findCellIds(db: Queryable, ownerId: string): Promise<string[]> {
  // For 20,000 cells, one string is built in a third of the time that a JSON array takes.
  const { joinedIds } = await queryRow<{ joinedIds: string | null }>(
    db,
    `SELECT string_agg(cell_id, ',') AS "joinedIds" FROM hex_cells WHERE owner_id = $1`,
    [ownerId],
  );
  return joinedIds?.split(",") ?? [];
}

export function findTerritorySummary(
  db: Queryable,
  profileId: string,
): Promise<Omit<Territory, "cellIds"> | null> {
  // node-postgres parses JSON several times faster than an array literal.
  return queryOptionalRow(
    db,
    `SELECT owner.cell_count AS "cellCount", ranks.*,
       CASE WHEN lat IS NOT NULL THEN json_build_object('lat', lat, 'lon', lon) END AS "cityCentre",
       to_json(ARRAY(
         SELECT cell_id FROM hex_cells WHERE first_ride_id = ANY(ARRAY(
           SELECT id FROM rides WHERE owner_id = $1
             AND date_trunc('week', local_date::timestamp) = date_trunc('week', now() AT TIME ZONE cities.time_zone)
         ))
       )) AS "weekCellIds",
       to_json(ARRAY(
         SELECT cell_id FROM hex_cells WHERE first_ride_id = (
           SELECT id FROM rides WHERE owner_id = $1 AND new_cell_count > 0 ORDER BY started_at DESC LIMIT 1
         )
       )) AS "latestCellIds"
     FROM profiles AS owner
     JOIN cities ON cities.id = owner.city_id
     LEFT JOIN LATERAL (
       SELECT 1 + count(*) AS "worldRank", 1 + count(*) FILTER (WHERE city_id = owner.city_id) AS "cityRank"
       FROM profiles WHERE cell_count > owner.cell_count
     ) AS ranks ON owner.cell_count > 0
     WHERE owner.id = $1`,
    [profileId],
  );
}
