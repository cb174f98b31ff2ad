import { randomUUID } from "node:crypto";
import type {
  CreateCustomItemRequest,
  MaintenanceItem,
  MaintenanceItemRequest,
} from "@kickwatt/core/schemas/maintenance";
import { executeStatement, queryOptionalRow, queryRows, type Queryable } from "../db/database";

export type MaintenanceRow = Omit<MaintenanceItem, "isDue">;

/** The latest service entry of the row items. An entry with a future date does not count yet. */
const SELECT_LATEST_ENTRY = `
  SELECT * FROM service_entries AS entries
  WHERE entries.scooter_id = items.scooter_id AND lower(entries.kind) = lower(coalesce(items.name, items.kind))
    AND done_at <= statement_timestamp()
  ORDER BY done_at DESC LIMIT 1`;

/** When the row items was last done, given its latest entry. greatest ignores NULL, so NULL means never. */
const LAST_SERVICE_TIME = "greatest(entry.done_at, CASE WHEN was_done THEN last_done_at END)";

const SELECT_ITEMS = `
  SELECT items.id, items.scooter_id AS "scooterId", items.kind, items.name,
    interval_km AS "intervalKm", interval_days AS "intervalDays",
    greatest(last_done_at, entry.done_at) AS "lastDoneAt",
    (greatest(last_done_at, entry.done_at) AT TIME ZONE cities.time_zone)::date AS "lastDoneDate",
    odometer_start_km::numeric + distance.before_km AS "lastDoneKm",
    distance.total_km - distance.before_km AS "distanceSinceDoneKm",
    CASE WHEN entry.done_at > last_done_at AND note = '' AND cost_cents IS NULL THEN entry.id END AS "undoableEntryId"
  FROM maintenance_items AS items
  JOIN scooters ON scooters.id = items.scooter_id
  JOIN profiles ON profiles.id = scooters.owner_id
  JOIN cities ON cities.id = profiles.city_id
  LEFT JOIN LATERAL (${SELECT_LATEST_ENTRY}) AS entry ON true
  CROSS JOIN LATERAL (
    SELECT coalesce(sum(distance_m), 0) / 1000 AS total_km,
      coalesce(sum(distance_m) FILTER (WHERE started_at <= ${LAST_SERVICE_TIME}), 0) / 1000 AS before_km
    FROM rides WHERE rides.scooter_id = items.scooter_id AND status = 'verified'
  ) AS distance`;

export function findMaintenanceRows(db: Queryable, scooterId: string): Promise<MaintenanceRow[]> {
  return queryRows(db, `${SELECT_ITEMS} WHERE items.scooter_id = $1 ORDER BY sort_order`, [scooterId]);
}

export function findOwnMaintenanceRow(
  db: Queryable,
  ownerId: string,
  itemId: string,
): Promise<MaintenanceRow | null> {
  return queryOptionalRow(db, `${SELECT_ITEMS} WHERE owner_id = $1 AND items.id = $2`, [ownerId, itemId]);
}

/** Returns the item's id, or null when that id is in use. */
export async function insertMaintenanceRow(
  db: Queryable,
  scooterId: string,
  { id = randomUUID(), ...item }: CreateCustomItemRequest & Pick<MaintenanceItem, "kind">,
): Promise<string | null> {
  const { rowCount } = await executeStatement(
    db,
    `INSERT INTO maintenance_items (id, scooter_id, kind, name, interval_km, interval_days)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING`,
    [id, scooterId, item.kind, item.name, item.intervalKm, item.intervalDays],
  );
  return rowCount === 1 ? id : null;
}

export async function updateMaintenanceRow(
  db: Queryable,
  itemId: string,
  { name, intervalKm, intervalDays }: MaintenanceItemRequest,
): Promise<void> {
  const sql = "UPDATE maintenance_items SET name = $2, interval_km = $3, interval_days = $4 WHERE id = $1";
  await executeStatement(db, sql, [itemId, name, intervalKm, intervalDays]);
}

/** Copies the time of the item's latest service entry onto the item. */
export async function storeLastServiceTime(db: Queryable, itemId: string): Promise<void> {
  await executeStatement(
    db,
    `UPDATE maintenance_items AS items
     SET was_done = true, last_done_at = (SELECT ${LAST_SERVICE_TIME} FROM (${SELECT_LATEST_ENTRY}) AS entry)
     WHERE id = $1 AND EXISTS (${SELECT_LATEST_ENTRY})`,
    [itemId],
  );
}

export async function deleteMaintenanceRow(db: Queryable, itemId: string): Promise<void> {
  await executeStatement(db, "DELETE FROM maintenance_items WHERE id = $1", [itemId]);
}

export async function deleteMaintenanceRowsByScooter(db: Queryable, scooterId: string): Promise<void> {
  await executeStatement(db, "DELETE FROM maintenance_items WHERE scooter_id = $1", [scooterId]);
}
