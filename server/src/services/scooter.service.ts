import type { Page } from "@kickwatt/core/schemas/common";
import type { CreateScooterRequest, Scooter, ScooterModel } from "@kickwatt/core/schemas/scooter";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction, type Queryable } from "../db/database";
import { ApiError, requireFound } from "../http/ApiError";
import { lockProfile } from "../repositories/profile.repository";
import { findScooters, insertScooter } from "../repositories/scooter.repository";
import { findScooterModels, hasScooterModel } from "../repositories/scooterModel.repository";
import type { Viewer } from "../repositories/session.repository";
import { requirePro } from "./proAccess";

export async function listScooterModels({ pool }: Dependencies): Promise<Page<ScooterModel>> {
  return { items: await findScooterModels(pool), nextCursor: null };
}

export async function listScooters({ pool }: Dependencies, viewer: Viewer): Promise<Page<Scooter>> {
  return { items: await findScooters(pool, viewer.id), nextCursor: null };
}

/** Throws not_found for a removed scooter and for another rider's. */
export async function requireOwnScooter(db: Queryable, viewer: Viewer, scooterId: string): Promise<Scooter> {
  const scooters = await findScooters(db, viewer.id);
  return requireFound(scooters.find((scooter) => scooter.id === scooterId) ?? null, "scooter");
}

export function createScooter(
  { pool }: Dependencies,
  viewer: Viewer,
  request: CreateScooterRequest,
): Promise<Scooter> {
  return runTransaction(pool, async (client) => {
    await lockProfile(client, viewer.id);
    if ((await findScooters(client, viewer.id)).length > 0) requirePro(viewer, "multipleScooters");
    if (!(await hasScooterModel(client, request.modelId)))
      throw new ApiError("validation_failed", "modelId: unknown model");
    return requireOwnScooter(client, viewer, await insertScooter(client, viewer.id, request));
  });
}
