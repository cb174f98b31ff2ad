import { isDefaultInterval } from "@kickwatt/core/maintenance/defaultIntervals";
import { computeMaintenanceStatus } from "@kickwatt/core/maintenance/maintenanceStatus";
import type { Page } from "@kickwatt/core/schemas/common";
import {
  MAX_MAINTENANCE_ITEM_COUNT,
  maintenanceItemRequestSchema,
  type CreateCustomItemRequest,
  type MaintenanceItem,
  type MaintenanceItemChanges,
  type MaintenanceItemRequest,
} from "@kickwatt/core/schemas/maintenance";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction, type Queryable } from "../db/database";
import { ApiError, requireFound, requireInserted } from "../http/ApiError";
import { parseInput } from "../http/parseInput";
import { getLocalDate } from "../repositories/localDate.repository";
import {
  deleteMaintenanceRow,
  findMaintenanceRows,
  findOwnMaintenanceRow,
  insertMaintenanceRow,
  storeLastServiceTime,
  updateMaintenanceRow,
  type MaintenanceRow,
} from "../repositories/maintenance.repository";
import { lockProfile } from "../repositories/profile.repository";
import { insertServiceEntry, updateServiceTime } from "../repositories/serviceEntry.repository";
import type { Viewer } from "../repositories/session.repository";
import { requirePro } from "./proAccess";
import { requireActiveScooter, requireOwnScooter } from "./scooter.service";

function addDueStatus(row: MaintenanceRow, today: string): MaintenanceItem {
  return { ...row, isDue: computeMaintenanceStatus(row, today).isDue };
}

async function requireOwnRow(db: Queryable, viewer: Viewer, itemId: string): Promise<MaintenanceRow> {
  return requireFound(await findOwnMaintenanceRow(db, viewer.id, itemId), `maintenance item ${itemId}`);
}

function requireName({ name }: MaintenanceItemRequest): string {
  if (name === null) throw new ApiError("validation_failed", "name: is required for a custom item");
  return name;
}

async function getItem(db: Queryable, viewer: Viewer, itemId: string): Promise<MaintenanceItem> {
  return addDueStatus(await requireOwnRow(db, viewer, itemId), await getLocalDate(db, viewer.id));
}

export async function listMaintenanceItems(
  { pool }: Dependencies,
  viewer: Viewer,
  scooterId: string,
): Promise<Page<MaintenanceItem>> {
  await requireOwnScooter(pool, viewer, scooterId);
  const today = await getLocalDate(pool, viewer.id);
  const rows = await findMaintenanceRows(pool, scooterId);
  return { items: rows.map((row) => addDueStatus(row, today)), nextCursor: null };
}

export function createCustomItem(
  { pool }: Dependencies,
  viewer: Viewer,
  scooterId: string,
  request: CreateCustomItemRequest,
): Promise<MaintenanceItem> {
  return runTransaction(pool, async (client) => {
    await lockProfile(client, viewer.id);
    await requireActiveScooter(client, viewer, scooterId);
    requirePro(viewer, "customMaintenance");
    const item = { ...request, kind: "custom", name: requireName(request) } as const;

    const rows = await findMaintenanceRows(client, scooterId);
    const existingRow = rows.find((row) => row.id === request.id);
    if (existingRow?.kind === "custom") {
      await updateMaintenanceRow(client, existingRow.id, item);
      return getItem(client, viewer, existingRow.id);
    }

    if (rows.length >= MAX_MAINTENANCE_ITEM_COUNT) {
      throw new ApiError("validation_failed", `items: a scooter has at most ${MAX_MAINTENANCE_ITEM_COUNT}`);
    }
    const itemId = requireInserted(await insertMaintenanceRow(client, scooterId, item), item.id);
    return getItem(client, viewer, itemId);
  });
}

/** A free rider can only restore a standard item's default interval. */
export function updateMaintenanceItem(
  { pool }: Dependencies,
  viewer: Viewer,
  itemId: string,
  changes: MaintenanceItemChanges,
): Promise<MaintenanceItem> {
  return runTransaction(pool, async (client) => {
    await lockProfile(client, viewer.id);
    const row = await requireOwnRow(client, viewer, itemId);
    await requireActiveScooter(client, viewer, row.scooterId);
    const item = parseInput(maintenanceItemRequestSchema, { ...row, ...changes });
    if (!isDefaultInterval(row.kind, item)) requirePro(viewer, "customMaintenance");

    const name = row.kind === "custom" ? requireName(item) : null;
    // The service entries keep the old name, so they stop matching the item.
    if (name !== row.name) await storeLastServiceTime(client, itemId);
    await updateMaintenanceRow(client, itemId, { ...item, name });
    return getItem(client, viewer, itemId);
  });
}

/** Logs the work, which restarts the item's interval. A repeat on the same day adds no second service entry. */
export function markItemDone(
  { pool }: Dependencies,
  viewer: Viewer,
  itemId: string,
): Promise<MaintenanceItem> {
  return runTransaction(pool, async (client) => {
    await lockProfile(client, viewer.id);
    const { kind, name, scooterId } = await requireOwnRow(client, viewer, itemId);
    await requireActiveScooter(client, viewer, scooterId);

    const date = await getLocalDate(client, viewer.id);
    const entry = { date, kind: name ?? kind, note: "", costCents: null, currency: null };
    if (!(await updateServiceTime(client, scooterId, entry))) {
      await insertServiceEntry(client, scooterId, entry);
    }
    return getItem(client, viewer, itemId);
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
