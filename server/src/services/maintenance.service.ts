import { isDefaultInterval } from "@kickwatt/core/maintenance/defaultIntervals";
import { computeMaintenanceStatus } from "@kickwatt/core/maintenance/maintenanceStatus";
import type { Page } from "@kickwatt/core/schemas/common";
import {
  MAX_MAINTENANCE_ITEM_COUNT,
  type CreateCustomItemRequest,
  type MaintenanceItem,
  type MaintenanceItemRequest,
} from "@kickwatt/core/schemas/maintenance";
import type { Scooter } from "@kickwatt/core/schemas/scooter";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction, type Queryable } from "../db/database";
import { ApiError, requireFound, requireInserted } from "../http/ApiError";
import { getLocalDate } from "../repositories/localDate.repository";
import {
  deleteMaintenanceRow,
  findMaintenanceRows,
  findOwnMaintenanceRow,
  insertMaintenanceRow,
  resetMaintenanceRow,
  updateMaintenanceRow,
  type MaintenanceRow,
} from "../repositories/maintenance.repository";
import { lockProfile } from "../repositories/profile.repository";
import { hasServiceEntry, insertServiceEntry } from "../repositories/serviceEntry.repository";
import type { Viewer } from "../repositories/session.repository";
import { requirePro } from "./proAccess";
import { requireActiveScooter, requireOwnScooter } from "./scooter.service";

function addDueStatus(row: MaintenanceRow, scooter: Scooter, today: string): MaintenanceItem {
  // Deleting a ride can take the total distance below lastDoneKm.
  const item = { ...row, distanceSinceDoneKm: Math.max(0, scooter.totalDistanceKm - row.lastDoneKm) };
  return { ...item, isDue: computeMaintenanceStatus(item, today).isDue };
}

async function requireOwnRow(db: Queryable, viewer: Viewer, itemId: string): Promise<MaintenanceRow> {
  return requireFound(await findOwnMaintenanceRow(db, viewer.id, itemId), `maintenance item ${itemId}`);
}

function requireName({ name }: MaintenanceItemRequest): string {
  if (name === null) throw new ApiError("validation_failed", "name: is required for a custom item");
  return name;
}

async function getItem(
  db: Queryable,
  viewer: Viewer,
  scooter: Scooter,
  itemId: string,
): Promise<MaintenanceItem> {
  return addDueStatus(await requireOwnRow(db, viewer, itemId), scooter, await getLocalDate(db, viewer.id));
}

export async function listMaintenanceItems(
  { pool }: Dependencies,
  viewer: Viewer,
  scooterId: string,
): Promise<Page<MaintenanceItem>> {
  const scooter = await requireOwnScooter(pool, viewer, scooterId);
  const today = await getLocalDate(pool, viewer.id);
  const rows = await findMaintenanceRows(pool, scooterId);
  return { items: rows.map((row) => addDueStatus(row, scooter, today)), nextCursor: null };
}

export function createCustomItem(
  { pool }: Dependencies,
  viewer: Viewer,
  scooterId: string,
  request: CreateCustomItemRequest,
): Promise<MaintenanceItem> {
  return runTransaction(pool, async (client) => {
    await lockProfile(client, viewer.id);
    const scooter = await requireActiveScooter(client, viewer, scooterId);
    requirePro(viewer, "customMaintenance");
    const item = { ...request, kind: "custom", name: requireName(request) } as const;

    const rows = await findMaintenanceRows(client, scooterId);
    const existingRow = rows.find((row) => row.id === request.id);
    if (existingRow?.kind === "custom") {
      await updateMaintenanceRow(client, existingRow.id, item);
      return getItem(client, viewer, scooter, existingRow.id);
    }

    if (rows.length >= MAX_MAINTENANCE_ITEM_COUNT) {
      throw new ApiError("validation_failed", `items: a scooter has at most ${MAX_MAINTENANCE_ITEM_COUNT}`);
    }
    const itemId = requireInserted(await insertMaintenanceRow(client, scooter, item), item.id);
    return getItem(client, viewer, scooter, itemId);
  });
}

/** A free rider can only restore a standard item's default interval. */
export function updateMaintenanceItem(
  { pool }: Dependencies,
  viewer: Viewer,
  itemId: string,
  request: MaintenanceItemRequest,
): Promise<MaintenanceItem> {
  return runTransaction(pool, async (client) => {
    await lockProfile(client, viewer.id);
    const { kind, scooterId } = await requireOwnRow(client, viewer, itemId);
    const scooter = await requireActiveScooter(client, viewer, scooterId);
    if (!isDefaultInterval(kind, request)) requirePro(viewer, "customMaintenance");

    const name = kind === "custom" ? requireName(request) : null;
    await updateMaintenanceRow(client, itemId, { ...request, name });
    return getItem(client, viewer, scooter, itemId);
  });
}

/** Restarts the item's interval and logs the work. A repeat on the same day adds no second service entry. */
export function markItemDone(
  { pool }: Dependencies,
  viewer: Viewer,
  itemId: string,
): Promise<MaintenanceItem> {
  return runTransaction(pool, async (client) => {
    await lockProfile(client, viewer.id);
    const { kind, name, scooterId } = await requireOwnRow(client, viewer, itemId);
    const scooter = await requireActiveScooter(client, viewer, scooterId);
    await resetMaintenanceRow(client, itemId, scooter.totalDistanceKm);

    const date = await getLocalDate(client, viewer.id);
    const entry = { date, kind: name ?? kind, note: "", costCents: null, currency: null };
    if (!(await hasServiceEntry(client, scooterId, entry))) {
      await insertServiceEntry(client, scooterId, entry);
    }
    return getItem(client, viewer, scooter, itemId);
  });
}

/** Needs neither Pro nor an active scooter. */
export function deleteCustomItem({ pool }: Dependencies, viewer: Viewer, itemId: string): Promise<void> {
  return runTransaction(pool, async (client) => {
    await lockProfile(client, viewer.id);
    const { kind } = await requireOwnRow(client, viewer, itemId);
    if (kind !== "custom") {
      throw new ApiError("validation_failed", `id: the standard item ${kind} cannot be deleted`);
    }
    await deleteMaintenanceRow(client, itemId);
  });
}
