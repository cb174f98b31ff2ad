import { DEFAULT_INTERVALS, STANDARD_KINDS } from "@kickwatt/core/maintenance/defaultIntervals";
import type { Page } from "@kickwatt/core/schemas/common";
import {
  MAX_SCOOTER_COUNT,
  type CreateScooterRequest,
  type DiscountCode,
  type Scooter,
  type ScooterModel,
  type ScooterPage,
  type UpdateScooterRequest,
} from "@kickwatt/core/schemas/scooter";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction, type Queryable } from "../db/database";
import { ApiError, requireFound, requireInserted } from "../http/ApiError";
import { findDiscountCodes } from "../repositories/discountCode.repository";
import { getLocalDate } from "../repositories/localDate.repository";
import { deleteMaintenanceRowsByScooter, insertMaintenanceRow } from "../repositories/maintenance.repository";
import { lockProfile } from "../repositories/profile.repository";
import {
  clearNfcTagId,
  findRemovedScooterIds,
  findScooters,
  insertScooter,
  isScooterOwner,
  markScooterRemoved,
  updateScooterRow,
} from "../repositories/scooter.repository";
import { findScooterModel, findScooterModels } from "../repositories/scooterModel.repository";
import { deleteServiceEntriesByScooter } from "../repositories/serviceEntry.repository";
import type { Viewer } from "../repositories/session.repository";
import { requirePro } from "./proAccess";

export async function listScooterModels({ pool }: Dependencies): Promise<Page<ScooterModel>> {
  return { items: await findScooterModels(pool), nextCursor: null };
}

export async function listScooters({ pool }: Dependencies, viewer: Viewer): Promise<ScooterPage> {
  return {
    items: await findScooters(pool, viewer.id),
    nextCursor: null,
    removedIds: await findRemovedScooterIds(pool, viewer.id),
  };
}

/** Throws not_found for a removed scooter and for another rider's. */
export async function requireOwnScooter(db: Queryable, viewer: Viewer, scooterId: string): Promise<Scooter> {
  const scooters = await findScooters(db, viewer.id);
  return requireFound(scooters.find((scooter) => scooter.id === scooterId) ?? null, `scooter ${scooterId}`);
}

/** As requireOwnScooter, and throws pro_required for a scooter that a downgrade made read-only. */
export async function requireActiveScooter(
  db: Queryable,
  viewer: Viewer,
  scooterId: string,
): Promise<Scooter> {
  const scooter = await requireOwnScooter(db, viewer, scooterId);
  if (!scooter.active) requirePro(viewer, "multipleScooters");
  return scooter;
}

async function requireKnownModel(db: Queryable, modelId: string): Promise<ScooterModel> {
  const model = await findScooterModel(db, modelId);
  if (!model) throw new ApiError("validation_failed", `modelId: unknown model ${modelId}`);
  return model;
}

async function applyScooterChanges(
  db: Queryable,
  viewer: Viewer,
  scooterId: string,
  changes: UpdateScooterRequest,
): Promise<Scooter> {
  const scooter = await requireActiveScooter(db, viewer, scooterId);
  const model = changes.modelId ? await requireKnownModel(db, changes.modelId) : scooter.model;
  const maxSpeedKmh = model.id === scooter.modelId ? scooter.maxSpeedKmh : model.ratedTopSpeedKmh;
  // A rewritten sticker no longer starts the scooter that it was written for before.
  if (changes.nfcTagId) await clearNfcTagId(db, viewer.id, changes.nfcTagId);

  await updateScooterRow(db, { ...scooter, maxSpeedKmh, ...changes });
  return requireOwnScooter(db, viewer, scooterId);
}

/** Also creates the standard maintenance items. The profile lock applies the limits to concurrent requests. */
export function createScooter(
  { pool }: Dependencies,
  viewer: Viewer,
  request: CreateScooterRequest,
): Promise<Scooter> {
  return runTransaction(pool, async (client) => {
    await lockProfile(client, viewer.id);
    const scooters = await findScooters(client, viewer.id);
    const existingScooter = scooters.find((scooter) => scooter.id === request.id);
    if (existingScooter) return applyScooterChanges(client, viewer, existingScooter.id, request);

    if (scooters.length > 0) requirePro(viewer, "multipleScooters");
    if (scooters.length >= MAX_SCOOTER_COUNT) {
      throw new ApiError("validation_failed", `scooters: a rider has at most ${MAX_SCOOTER_COUNT}`);
    }
    await requireKnownModel(client, request.modelId);

    const scooterId = requireInserted(await insertScooter(client, viewer.id, request), request.id);
    for (const kind of STANDARD_KINDS) {
      await insertMaintenanceRow(client, scooterId, { kind, name: null, ...DEFAULT_INTERVALS[kind] });
    }
    return requireOwnScooter(client, viewer, scooterId);
  });
}

export function updateScooter(
  { pool }: Dependencies,
  viewer: Viewer,
  scooterId: string,
  changes: UpdateScooterRequest,
): Promise<Scooter> {
  return runTransaction(pool, async (client) => {
    await lockProfile(client, viewer.id);
    return applyScooterChanges(client, viewer, scooterId, changes);
  });
}

/** Keeps the scooter's rides. A repeat succeeds, so that a request whose response was lost can be retried. */
export function removeScooter({ pool }: Dependencies, viewer: Viewer, scooterId: string): Promise<void> {
  return runTransaction(pool, async (client) => {
    await lockProfile(client, viewer.id);
    if (!(await isScooterOwner(client, scooterId, viewer.id))) {
      throw new ApiError("not_found", `scooter ${scooterId} not found`);
    }
    await markScooterRemoved(client, scooterId);
    await deleteMaintenanceRowsByScooter(client, scooterId);
    await deleteServiceEntriesByScooter(client, scooterId);
  });
}

export async function listDiscountCodes(
  { pool }: Dependencies,
  viewer: Viewer,
  scooterId: string,
): Promise<Page<DiscountCode>> {
  const { model } = await requireOwnScooter(pool, viewer, scooterId);
  const today = await getLocalDate(pool, viewer.id);
  return { items: await findDiscountCodes(pool, model.brand, today), nextCursor: null };
}
