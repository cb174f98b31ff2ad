import type { City } from "@kickwatt/core/schemas/city";
import { queryExists, queryRows, type Queryable } from "../db/database";

export function hasCityCentres(db: Queryable): Promise<boolean> {
  return queryExists(db, "SELECT FROM cities WHERE lat IS NOT NULL", []);
}

/** An existing city gets only its centre. The first of a row's space-separated search_keys is that of its name. */
export async function upsertCities(db: Queryable, seedRows: Record<string, string>[]): Promise<void> {
  await db.query(
    `WITH seed AS (
       SELECT * FROM json_to_recordset($1) AS seed (
         id integer, name text, region text, country_code text, time_zone text, population integer,
         lat double precision, lon double precision, search_keys text
       )
     ), inserted_cities AS (
       INSERT INTO cities SELECT id, name, region, country_code, time_zone, population, lat, lon FROM seed
       ON CONFLICT (id) DO UPDATE SET lat = excluded.lat, lon = excluded.lon
     )
     INSERT INTO city_search_keys (search_key, city_id, is_primary)
     SELECT search_key, id, position = 1
     FROM seed, unnest(string_to_array(search_keys, ' ')) WITH ORDINALITY AS keys (search_key, position)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(seedRows)],
  );
  await db.query("ANALYZE cities, city_search_keys");
}

/** Orders prefix matches by population, weighted up for a whole name and for the city's main name. */
export function findCitiesByPrefix(db: Queryable, searchKey: string, limit: number): Promise<City[]> {
  return queryRows(
    db,
    `SELECT id, name, region, country_code AS "countryCode", time_zone AS "timeZone"
     FROM cities JOIN (
       SELECT city_id, max(CASE WHEN search_key = $1 THEN 20 ELSE 1 END * CASE WHEN is_primary THEN 30 ELSE 1 END) AS weight
       FROM city_search_keys WHERE search_key LIKE $1 || '%' GROUP BY city_id
     ) AS matches ON matches.city_id = cities.id
     ORDER BY population::bigint * weight DESC, id
     LIMIT $2`,
    [searchKey, limit],
  );
}
