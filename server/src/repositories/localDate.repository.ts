import { queryRow, type Queryable } from "../db/database";

/** Returns today's YYYY-MM-DD date in the time zone of the rider's city. */
export async function getLocalDate(db: Queryable, profileId: string): Promise<string> {
  const { date } = await queryRow<{ date: string }>(
    db,
    `SELECT (now() AT TIME ZONE time_zone)::date AS date
     FROM profiles JOIN cities ON cities.id = profiles.city_id WHERE profiles.id = $1`,
    [profileId],
  );
  return date;
}
