import { randomUUID } from "node:crypto";
import type { CreateScooterRequest, Scooter } from "@kickwatt/core/schemas/scooter";
import { executeStatement, queryExists, queryRows, type Queryable } from "../db/database";

/** An ORDER BY list over scooters that puts the one with the latest verified ride first. */
export const BY_LAST_USE = `
  (SELECT max(started_at) FROM rides WHERE scooter_id = scooters.id AND status = 'verified') DESC NULLS LAST,
  scooters.created_at, scooters.id`;

/** Returns a rider's scooters, the most recently used first. Without Pro, only that one is active. */
export function findScooters(db: Queryable, ownerId: string): Promise<Scooter[]> {
  return queryRows(
    db,
    `SELECT scooters.id, owner_id AS "ownerId", model_id AS "modelId", nickname,
       json_build_object('id', models.id, 'brand', brand, 'model', model, 'ratedTopSpeedKmh', rated_top_speed_kmh) AS model,
       greatest(rated_top_speed_kmh, raised_max_speed_kmh) AS "maxSpeedKmh",
       odometer_start_km AS "odometerStartKm",
       odometer_start_km::numeric + coalesce(usage.distance_m, 0) / 1000 AS "totalDistanceKm",
       row_number() OVER by_last_use = 1 OR EXISTS (SELECT FROM pro_profiles WHERE profile_id = $1) AS active,
       warranty_end AS "warrantyEnd", nfc_tag_id AS "nfcTagId", created_at AS "createdAt"
     FROM scooters
     JOIN scooter_models AS models ON models.id = scooters.model_id
     CROSS JOIN LATERAL (
       SELECT sum(distance_m) FILTER (WHERE status = 'verified') AS distance_m
       FROM rides WHERE scooter_id = scooters.id
     ) AS usage
     WHERE owner_id = $1 AND removed_at IS NULL
     WINDOW by_last_use AS (ORDER BY ${BY_LAST_USE})
     ORDER BY row_number() OVER by_last_use`,
    [ownerId],
  );
}

export async function findRemovedScooterIds(db: Queryable, ownerId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    "SELECT id FROM scooters WHERE owner_id = $1 AND removed_at IS NOT NULL",
    [ownerId],
  );
  return rows.map(({ id }) => id);
}

/** Returns the scooter's id, or null when that id is in use. */
export async function insertScooter(
  db: Queryable,
  ownerId: string,
  { id = randomUUID(), modelId, nickname, odometerStartKm }: CreateScooterRequest,
): Promise<string | null> {
  const { rowCount } = await executeStatement(
    db,
    `INSERT INTO scooters (id, owner_id, model_id, nickname, odometer_start_km) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO NOTHING`,
    [id, ownerId, modelId, nickname, odometerStartKm],
  );
  return rowCount === 1 ? id : null;
}

/** Also true for a removed scooter. */
export function isScooterOwner(db: Queryable, scooterId: string, ownerId: string): Promise<boolean> {
  return queryExists(db, "SELECT FROM scooters WHERE id = $1 AND owner_id = $2", [scooterId, ownerId]);
}

export async function updateScooterRow(db: Queryable, scooter: Scooter): Promise<void> {
  await executeStatement(
    db,
    `UPDATE scooters SET model_id = $2, nickname = $3, odometer_start_km = $4, warranty_end = $5, nfc_tag_id = $6,
       raised_max_speed_kmh = (SELECT $7::float8 FROM scooter_models WHERE id = $2 AND rated_top_speed_kmh < $7)
     WHERE id = $1`,
    [
      scooter.id,
      scooter.modelId,
      scooter.nickname,
      scooter.odometerStartKm,
      scooter.warrantyEnd,
      scooter.nfcTagId,
      scooter.maxSpeedKmh,
    ],
  );
}

export async function clearNfcTagId(db: Queryable, ownerId: string, nfcTagId: string): Promise<void> {
  await executeStatement(
    db,
    "UPDATE scooters SET nfc_tag_id = NULL WHERE owner_id = $1 AND nfc_tag_id = $2",
    [ownerId, nfcTagId],
  );
}

export async function markScooterRemoved(db: Queryable, scooterId: string): Promise<void> {
  await executeStatement(
    db,
    "UPDATE scooters SET removed_at = now(), warranty_end = NULL, nfc_tag_id = NULL WHERE id = $1 AND removed_at IS NULL",
    [scooterId],
  );
}
