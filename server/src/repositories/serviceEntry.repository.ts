import { randomUUID } from "node:crypto";
import type {
  CostTotal,
  CreateServiceEntryRequest,
  ServiceEntry,
  ServiceEntryRequest,
} from "@kickwatt/core/schemas/serviceEntry";
import {
  executeStatement,
  queryOptionalRow,
  queryPageRows,
  queryRow,
  queryRows,
  type Queryable,
} from "../db/database";
import type { TimeKeyset } from "../http/pagination";

const ENTRY_COLUMNS = `id, scooter_id AS "scooterId", date, kind, note, cost_cents AS "costCents", currency,
  created_at AS "createdAt"`;

interface ServiceLogQuery {
  scooterId: string;
  after: (TimeKeyset & { date: string }) | null;
  limit: number;
}

/** Newest first. */
export function findServiceEntries(
  db: Queryable,
  { scooterId, after, limit }: ServiceLogQuery,
): Promise<ServiceEntry[]> {
  return queryPageRows(
    db,
    `SELECT ${ENTRY_COLUMNS} FROM service_entries
     WHERE scooter_id = $1 AND ($2::date IS NULL OR (date, created_at, id) < ($2, $3::timestamptz, $4::uuid))
     ORDER BY date DESC, created_at DESC, id DESC LIMIT $5`,
    [scooterId, after?.date, after?.time, after?.id, limit],
  );
}

/** The most frequent currency first. */
export function sumCostsByCurrency(db: Queryable, scooterId: string): Promise<CostTotal[]> {
  return queryRows(
    db,
    `SELECT currency, sum(cost_cents) AS "costCents", count(*) AS "entryCount" FROM service_entries
     WHERE scooter_id = $1 AND currency IS NOT NULL
     GROUP BY currency ORDER BY count(*) DESC, currency`,
    [scooterId],
  );
}

export function findOwnServiceEntry(
  db: Queryable,
  ownerId: string,
  entryId: string,
): Promise<ServiceEntry | null> {
  return queryOptionalRow(
    db,
    `SELECT ${ENTRY_COLUMNS} FROM service_entries
     WHERE id = $2 AND scooter_id IN (SELECT id FROM scooters WHERE owner_id = $1)`,
    [ownerId, entryId],
  );
}

/** Moves done_at of the latest entry of that date and kind to now. Returns false when there is no such entry. */
export async function updateServiceTime(
  db: Queryable,
  scooterId: string,
  { date, kind }: Pick<ServiceEntry, "date" | "kind">,
): Promise<boolean> {
  const { rowCount } = await executeStatement(
    db,
    `UPDATE service_entries SET done_at = now() WHERE id = (
       SELECT id FROM service_entries WHERE scooter_id = $1 AND date = $2 AND lower(kind) = lower($3)
       ORDER BY done_at DESC LIMIT 1
     )`,
    [scooterId, date, kind],
  );
  return rowCount === 1;
}

/** Returns null when the id is in use. */
export function insertServiceEntry(
  db: Queryable,
  scooterId: string,
  { id = randomUUID(), ...entry }: CreateServiceEntryRequest,
): Promise<ServiceEntry | null> {
  return queryOptionalRow(
    db,
    `INSERT INTO service_entries (id, scooter_id, date, kind, note, cost_cents, currency, done_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, compute_service_time($2, $3, now()))
     ON CONFLICT (id) DO NOTHING RETURNING ${ENTRY_COLUMNS}`,
    [id, scooterId, entry.date, entry.kind, entry.note, entry.costCents, entry.currency],
  );
}

export function updateServiceEntryRow(
  db: Queryable,
  entryId: string,
  entry: ServiceEntryRequest,
): Promise<ServiceEntry> {
  return queryRow(
    db,
    `UPDATE service_entries SET date = $2, kind = $3, note = $4, cost_cents = $5, currency = $6,
       done_at = CASE WHEN date = $2 THEN done_at ELSE compute_service_time(scooter_id, $2, now()) END
     WHERE id = $1 RETURNING ${ENTRY_COLUMNS}`,
    [entryId, entry.date, entry.kind, entry.note, entry.costCents, entry.currency],
  );
}

export async function deleteServiceEntryRow(db: Queryable, entryId: string): Promise<void> {
  await executeStatement(db, "DELETE FROM service_entries WHERE id = $1", [entryId]);
}

export async function deleteServiceEntriesByScooter(db: Queryable, scooterId: string): Promise<void> {
  await executeStatement(db, "DELETE FROM service_entries WHERE scooter_id = $1", [scooterId]);
}
