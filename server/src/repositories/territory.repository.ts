import type { Territory } from "@kickwatt/core/schemas/territory";
import { queryOptionalRow, type Queryable } from "../db/database";

export function findTerritory(db: Queryable, profileId: string): Promise<Territory | null> {
  // cellIds is sent as JSON, which node-postgres parses faster than an array literal.
  return queryOptionalRow(
    db,
    `SELECT owner.cell_count AS "cellCount",
       CASE WHEN owner.cell_count > 0 THEN (
         SELECT count(*) + 1 FROM profiles WHERE cell_count > owner.cell_count
       ) END AS "worldRank",
       CASE WHEN owner.cell_count > 0 THEN (
         SELECT count(*) + 1 FROM profiles WHERE cell_count > owner.cell_count AND city_id = owner.city_id
       ) END AS "cityRank",
       to_json(ARRAY(SELECT cell_id FROM hex_cells WHERE owner_id = $1)) AS "cellIds",
       ARRAY(
         SELECT cell_id FROM hex_cells WHERE first_ride_id = ANY(ARRAY(
           SELECT id FROM rides WHERE owner_id = $1
             AND date_trunc('week', local_date::timestamp) = date_trunc('week', now() AT TIME ZONE cities.time_zone)
         ))
       ) AS "weekCellIds",
       ARRAY(
         SELECT cell_id FROM hex_cells WHERE first_ride_id = (
           SELECT id FROM rides WHERE owner_id = $1 AND new_cell_count > 0 ORDER BY started_at DESC LIMIT 1
         )
       ) AS "latestCellIds"
     FROM profiles AS owner JOIN cities ON cities.id = owner.city_id
     WHERE owner.id = $1`,
    [profileId],
  );
}
