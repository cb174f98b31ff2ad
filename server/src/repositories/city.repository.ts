import type { City } from "@kickwatt/core/schemas/city";
import { executeStatement, queryExists, queryRows, type Queryable } from "../db/database";

const CITY_COLUMNS = `id, name, region, country_code AS "countryCode", time_zone AS "timeZone"`;
const NAME_WEIGHT = "CASE WHEN is_primary THEN 30 ELSE 1 END";

export function hasCityCentres(db: Queryable): Promise<boolean> {
  return queryExists(db, "SELECT FROM cities WHERE lat IS NOT NULL", []);
}

/** An existing city gets only its centre. The first of a row's space-separated search_keys is that of its name. */
export async function upsertCities(db: Queryable, seedRows: Record<string, string>[]): Promise<void> {
  await executeStatement(
    db,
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
  await executeStatement(db, "ANALYZE cities, city_search_keys");
}

/** Orders the matches of any of searchKeys by population, weighted up for a whole name and for the city's main name. */
export function findCitiesByPrefix(db: Queryable, searchKeys: string[], limit: number): Promise<City[]> {
  // A range uses the index in a join, and LIKE does not. 1114111 is the highest code point.
  // OFFSET 0 keeps the subquery separate, so that each prefix is one index scan.
  return queryRows(
    db,
    `SELECT ${CITY_COLUMNS}
     FROM cities JOIN (
       SELECT city_id, max(CASE WHEN search_key = prefix THEN 20 ELSE 1 END * ${NAME_WEIGHT}) AS weight
       FROM unnest($1::text[]) AS prefix, LATERAL (
         SELECT * FROM city_search_keys WHERE search_key >= prefix AND search_key < prefix || chr(1114111) OFFSET 0
       ) AS keys
       GROUP BY city_id
     ) AS matches ON matches.city_id = cities.id
     ORDER BY population::bigint * weight DESC, id
     LIMIT $2`,
    [searchKeys, limit],
  );
}

/** Returns a row for each city and each of searchKeys that is a whole name of it, ordered by weighted population. */
export async function findCitiesByName(
  db: Queryable,
  searchKeys: string[],
): Promise<{ searchKey: string; city: City }[]> {
  const rows = await queryRows<City & { searchKey: string }>(
    db,
    `SELECT ${CITY_COLUMNS}, search_key AS "searchKey"
     FROM city_search_keys JOIN cities ON cities.id = city_id WHERE search_key = ANY($1)
     ORDER BY population::bigint * ${NAME_WEIGHT} DESC, id`,
    [searchKeys],
  );
  return rows.map(({ searchKey, ...city }) => ({ searchKey, city }));
}

export function listRegions(
  db: Queryable,
  countryCodes: string[],
): Promise<Pick<City, "region" | "countryCode">[]> {
  return queryRows(
    db,
    `SELECT DISTINCT region, country_code AS "countryCode" FROM cities WHERE country_code = ANY($1)`,
    [countryCodes],
  );
}
