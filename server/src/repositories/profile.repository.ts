import type { CreateProfileRequest, Profile, UpdateProfileRequest } from "@kickwatt/core/schemas/profile";
import type { PoolClient } from "pg";
import { executeStatement, queryExists, queryOptionalRow, type Queryable } from "../db/database";
import { decodeEmail } from "../mail/emailAddress";

export async function findProfile(db: Queryable, profileId: string): Promise<Profile | null> {
  const profile = await queryOptionalRow<Profile>(
    db,
    `SELECT profiles.id, accounts.email, accounts.password_hash IS NOT NULL AS "hasPassword", handle, units, visibility,
       city_id AS "cityId", cities.name AS city, country_code AS "countryCode", time_zone AS "timeZone",
       pro_until IS NOT NULL AS "isPro", pro_until AS "proUntil", profiles.created_at AS "createdAt"
     FROM profiles
     JOIN accounts ON accounts.id = profiles.id
     JOIN cities ON cities.id = profiles.city_id
     LEFT JOIN pro_profiles ON pro_profiles.profile_id = profiles.id
     WHERE profiles.id = $1`,
    [profileId],
  );
  return profile && { ...profile, email: decodeEmail(profile.email) };
}

export async function insertProfile(
  db: Queryable,
  accountId: string,
  { handle, cityId, units }: CreateProfileRequest,
): Promise<void> {
  await executeStatement(db, "INSERT INTO profiles (id, handle, city_id, units) VALUES ($1, $2, $3, $4)", [
    accountId,
    handle,
    cityId,
    units,
  ]);
}

export async function updateProfileFields(
  db: Queryable,
  profileId: string,
  changes: UpdateProfileRequest,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE profiles SET handle = coalesce($2, handle), city_id = coalesce($3, city_id),
       units = coalesce($4, units), visibility = coalesce($5, visibility)
     WHERE id = $1`,
    [profileId, changes.handle, changes.cityId, changes.units, changes.visibility],
  );
}

export function isHandleTakenByOther(db: Queryable, handle: string, profileId: string): Promise<boolean> {
  return queryExists(db, "SELECT FROM profiles WHERE handle = $1 AND id <> $2", [handle, profileId]);
}

/** Serializes the transactions that change one rider's data. Foreign key checks on the row are not blocked. */
export async function lockProfile(client: PoolClient, profileId: string): Promise<void> {
  await executeStatement(client, "SELECT FROM profiles WHERE id = $1 FOR NO KEY UPDATE", [profileId]);
}
