import { MAX_LATEST_CELL_COUNT } from "@kickwatt/core/schemas/territory";
import { queryOptionalRow, type Queryable } from "../db/database";

const SELECT_TERRITORY = `
  SELECT owner.cell_count AS "cellCount", ranks.*,
    (
      -- Joins the regions' arrays as text: ["a"] and ["b"] give ["a","b"].
      SELECT replace(coalesce(string_agg(cell_ids::text, '' ORDER BY region), '[]'), '][', ',')::json
      FROM territories WHERE owner_id = $1
    ) AS "cellIds",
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
      LIMIT ${MAX_LATEST_CELL_COUNT}
    ) AS "latestCellIds",
    CASE WHEN lat IS NOT NULL THEN json_build_object('lat', lat, 'lon', lon) END AS "cityCentre"
  FROM profiles AS owner
  JOIN cities ON cities.id = owner.city_id
  LEFT JOIN LATERAL (
    SELECT 1 + count(*) AS "worldRank", 1 + count(*) FILTER (WHERE city_id = owner.city_id) AS "cityRank"
    FROM profiles WHERE cell_count > owner.cell_count
  ) AS ranks ON owner.cell_count > 0
  WHERE owner.id = $1`;

/** Returns a Territory as JSON text. Parsing and serializing a large one would block the event loop. */
export async function findTerritoryJson(db: Queryable, profileId: string): Promise<string | null> {
  const sql = `SELECT to_json(territory)::text AS json FROM (${SELECT_TERRITORY}) AS territory`;
  return (await queryOptionalRow<{ json: string }>(db, sql, [profileId]))?.json ?? null;
}
