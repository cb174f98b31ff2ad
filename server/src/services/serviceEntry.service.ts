import { calendarDateSchema } from "@kickwatt/core/schemas/calendarDate";
import type { PageQuery } from "@kickwatt/core/schemas/common";
import {
  serviceEntryRequestSchema,
  type CreateServiceEntryRequest,
  type ServiceEntry,
  type ServiceEntryChanges,
  type ServiceLog,
} from "@kickwatt/core/schemas/serviceEntry";
import { isCurrencyCode } from "@kickwatt/core/text/currencies";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction, type Queryable } from "../db/database";
import { ApiError, requireFound, requireInserted } from "../http/ApiError";
import { createPage, decodeCursor, timeKeysetSchema } from "../http/pagination";
import { parseInput } from "../http/parseInput";
import { lockProfile } from "../repositories/profile.repository";
import {
  deleteServiceEntryRow,
  findOwnServiceEntry,
  findServiceEntries,
  insertServiceEntry,
  sumCostsByCurrency,
  updateServiceEntryRow,
} from "../repositories/serviceEntry.repository";
import type { Viewer } from "../repositories/session.repository";
import { requirePro } from "./proAccess";
import { requireActiveScooter, requireOwnScooter } from "./scooter.service";

const entryKeysetSchema = timeKeysetSchema.extend({ date: calendarDateSchema });

async function requireOwnEntry(db: Queryable, viewer: Viewer, entryId: string): Promise<ServiceEntry> {
  return requireFound(await findOwnServiceEntry(db, viewer.id, entryId), `service entry ${entryId}`);
}

function requireKnownCurrency(currency: string | null): void {
  if (currency !== null && !isCurrencyCode(currency)) {
    throw new ApiError("validation_failed", `currency: ${currency} is not an ISO 4217 code`);
  }
}

export async function getServiceLog(
  { pool }: Dependencies,
  viewer: Viewer,
  scooterId: string,
  { cursor, limit }: PageQuery,
): Promise<ServiceLog> {
  await requireOwnScooter(pool, viewer, scooterId);
  const after = decodeCursor(entryKeysetSchema, cursor);
  const entries = await findServiceEntries(pool, { scooterId, after, limit: limit + 1 });
  return {
    ...createPage(entries, limit, ({ date, createdAt, id }) => ({ date, time: createdAt, id })),
    costTotals: await sumCostsByCurrency(pool, scooterId),
  };
}

export function createServiceEntry(
  { pool }: Dependencies,
  viewer: Viewer,
  scooterId: string,
  request: CreateServiceEntryRequest,
): Promise<ServiceEntry> {
  return runTransaction(pool, async (client) => {
    await lockProfile(client, viewer.id);
    await requireActiveScooter(client, viewer, scooterId);
    if (request.costCents !== null) requirePro(viewer, "costTracking");
    requireKnownCurrency(request.currency);

    const existingEntry = request.id ? await findOwnServiceEntry(client, viewer.id, request.id) : null;
    if (existingEntry?.scooterId === scooterId) {
      return updateServiceEntryRow(client, existingEntry.id, request);
    }
    return requireInserted(await insertServiceEntry(client, scooterId, request), request.id);
  });
}

/** A free rider can keep or remove an existing cost, and cannot change it. */
export function updateServiceEntry(
  { pool }: Dependencies,
  viewer: Viewer,
  entryId: string,
  changes: ServiceEntryChanges,
): Promise<ServiceEntry> {
  return runTransaction(pool, async (client) => {
    await lockProfile(client, viewer.id);
    const entry = await requireOwnEntry(client, viewer, entryId);
    await requireActiveScooter(client, viewer, entry.scooterId);
    const request = parseInput(serviceEntryRequestSchema, { ...entry, ...changes });
    // An entry in a currency that has been withdrawn stays editable.
    if (request.currency !== entry.currency) requireKnownCurrency(request.currency);
    const isCostChanged = request.costCents !== entry.costCents || request.currency !== entry.currency;
    if (isCostChanged && request.costCents !== null) requirePro(viewer, "costTracking");
    return updateServiceEntryRow(client, entryId, request);
  });
}

/** Needs neither Pro nor an active scooter. */
export function deleteServiceEntry({ pool }: Dependencies, viewer: Viewer, entryId: string): Promise<void> {
  return runTransaction(pool, async (client) => {
    await lockProfile(client, viewer.id);
    await requireOwnEntry(client, viewer, entryId);
    await deleteServiceEntryRow(client, entryId);
  });
}
