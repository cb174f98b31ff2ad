import type { AccessCheck, AccessCheckRequest } from "@kickwatt/core/schemas/accessCheck";
import type { Page, PageQuery } from "@kickwatt/core/schemas/common";
import type { RiderSummary } from "@kickwatt/core/schemas/follow";
import { handleSchema } from "@kickwatt/core/schemas/profile";
import type { Ride } from "@kickwatt/core/schemas/ride";
import type {
  ProfileDetails,
  RiderProfile,
  RiderSearchQuery,
  SuggestedRider,
} from "@kickwatt/core/schemas/rider";
import { z } from "zod";
import type { Dependencies } from "../composition/dependencies";
import type { Queryable } from "../db/database";
import { ApiError, requireFound } from "../http/ApiError";
import { createPage, decodeCursor } from "../http/pagination";
import { findRefusedIds } from "../repositories/accessCheck.repository";
import { findSeasonRank } from "../repositories/leaderboard.repository";
import {
  canViewProfile,
  findRider,
  findRidersByHandlePrefix,
  findSuggestedRiders,
  findVisibleProfileDetails,
} from "../repositories/rider.repository";
import { findScooters } from "../repositories/scooter.repository";
import type { Viewer } from "../repositories/session.repository";
import { listRides } from "./ride.service";

const SUGGESTION_COUNT = 12;

const handleKeysetSchema = z.object({ handle: handleSchema });

export async function searchRiders(
  { pool }: Dependencies,
  viewer: Viewer,
  { handle, cursor, limit }: RiderSearchQuery,
): Promise<Page<RiderSummary>> {
  const riders = await findRidersByHandlePrefix(pool, {
    viewerId: viewer.id,
    prefix: handle,
    afterHandle: decodeCursor(handleKeysetSchema, cursor)?.handle,
    limit: limit + 1,
  });
  return createPage(riders, limit, (rider) => ({ handle: rider.handle }));
}

export async function listSuggestedRiders(
  { pool }: Dependencies,
  viewer: Viewer,
): Promise<Page<SuggestedRider>> {
  return { items: await findSuggestedRiders(pool, viewer.id, SUGGESTION_COUNT), nextCursor: null };
}

async function getProfileDetails(
  db: Queryable,
  viewer: Viewer,
  profileId: string,
): Promise<ProfileDetails | null> {
  const details = await findVisibleProfileDetails(db, viewer.id, profileId);
  if (!details) return null;
  const [scooter] = await findScooters(db, profileId);
  return { ...details, scooterModelName: scooter ? `${scooter.model.brand} ${scooter.model.model}` : null };
}

/** A rider who was blocked gets the same response as for a private profile. */
export async function getRiderProfile(
  { pool }: Dependencies,
  viewer: Viewer,
  profileId: string,
): Promise<RiderProfile> {
  const rider = requireFound(await findRider(pool, viewer.id, profileId), `profile ${profileId}`);
  const [seasonRank, profileDetails] = await Promise.all([
    findSeasonRank(pool, profileId),
    getProfileDetails(pool, viewer, profileId),
  ]);
  return { ...rider, seasonRank, profileDetails };
}

export async function listProfileRides(
  dependencies: Dependencies,
  viewer: Viewer,
  profileId: string,
  query: PageQuery,
): Promise<Page<Ride>> {
  if (!(await canViewProfile(dependencies.pool, viewer.id, profileId))) {
    throw new ApiError("not_found", `profile ${profileId} not found`);
  }
  return listRides(dependencies, viewer, profileId, query);
}

export function checkAccess(
  { pool }: Dependencies,
  viewer: Viewer,
  request: AccessCheckRequest,
): Promise<AccessCheck> {
  return findRefusedIds(pool, viewer.id, request);
}
