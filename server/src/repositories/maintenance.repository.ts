import { randomUUID } from "node:crypto";
import type {
  CreateCustomItemRequest,
  MaintenanceItem,
  MaintenanceItemRequest,
} from "@kickwatt/core/schemas/maintenance";
import type { Scooter } from "@kickwatt/core/schemas/scooter";
import { queryOptionalRow, queryRows, type Queryable } from "../db/database";

export type MaintenanceRow = Omit<MaintenanceItem, "distanceSinceDoneKm" | "isDue">;

const SELECT_ITEMS = `
  SELECT items.id, scooter_id AS "scooterId", kind, items.name,
    interval_km AS "intervalKm", interval_days AS "intervalDays",
    last_done_at AS "lastDoneAt", (last_done_at AT TIME ZONE cities.time_zone)::date AS "lastDoneDate",
    last_done_km AS "lastDoneKm"
  FROM maintenance_items AS items
  JOIN scooters ON scooters.id = items.scooter_id
  JOIN profiles ON profiles.id = scooters.owner_id
  JOIN cities ON cities.id = profiles.city_id`;

export function findMaintenanceRows(db: Queryable, scooterId: string): Promise<MaintenanceRow[]> {
  return queryRows(db, `${SELECT_ITEMS} WHERE scooter_id = $1 ORDER BY sort_order`, [scooterId]);
}

export function findOwnMaintenanceRow(
  db: Queryable,
  ownerId: string,
  itemId: string,
): Promise<MaintenanceRow | null> {
  return queryOptionalRow(db, `${SELECT_ITEMS} WHERE owner_id = $1 AND items.id = $2`, [ownerId, itemId]);
}

/** The item counts from now and from the scooter's total distance. Returns its id, or null when that id is in use. */
export async function insertMaintenanceRow(
  db: Queryable,
  scooter: Scooter,
  { id = randomUUID(), ...item }: CreateCustomItemRequest & Pick<MaintenanceItem, "kind">,
): Promise<string | null> {
  const { rowCount } = await db.query(
    `INSERT INTO maintenance_items (id, scooter_id, last_done_km, kind, name, interval_km, interval_days)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (id) DO NOTHING`,
    [id, scooter.id, scooter.totalDistanceKm, item.kind, item.name, item.intervalKm, item.intervalDays],
  );
  return rowCount === 1 ? id : null;
}

export async function updateMaintenanceRow(
  db: Queryable,
  itemId: string,
  { name, intervalKm, intervalDays }: MaintenanceItemRequest,
): Promise<void> {
  const sql = "UPDATE maintenance_items SET name = $2, interval_km = $3, interval_days = $4 WHERE id = $1";
  await db.query(sql, [itemId, name, intervalKm, intervalDays]);
}

export async function resetMaintenanceRow(db: Queryable, itemId: string, lastDoneKm: number): Promise<void> {
  const sql = "UPDATE maintenance_items SET last_done_at = now(), last_done_km = $2 WHERE id = $1";
  await db.query(sql, [itemId, lastDoneKm]);
}

export async function offsetLastDoneKm(db: Queryable, scooterId: string, offsetKm: number): Promise<void> {
  const sql = "UPDATE maintenance_items SET last_done_km = last_done_km + $2 WHERE scooter_id = $1";
  await db.query(sql, [scooterId, offsetKm]);
}

export async function deleteMaintenanceRow(db: Queryable, itemId: string): Promise<void> {
  await db.query("DELETE FROM maintenance_items WHERE id = $1", [itemId]);
}

export async function deleteMaintenanceRowsByScooter(db: Queryable, scooterId: string): Promise<void> {
  await db.query("DELETE FROM maintenance_items WHERE scooter_id = $1", [scooterId]);
}
