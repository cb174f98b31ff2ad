import { isReservedHandle } from "@kickwatt/core/profile/reservedHandles";
import type {
  CreateProfileRequest,
  HandleAvailability,
  Profile,
  UpdateProfileRequest,
} from "@kickwatt/core/schemas/profile";
import type { Dependencies } from "../composition/dependencies";
import { isConstraintViolation, runTransaction } from "../db/database";
import { ApiError, requireFound } from "../http/ApiError";
import {
  findProfile,
  insertProfile,
  isHandleTakenByOther,
  lockProfile,
  updateProfileFields,
} from "../repositories/profile.repository";
import type { Viewer } from "../repositories/session.repository";
import { applyVisibilityToHeatMap } from "../repositories/sharedCell.repository";
import { applyVisibilityToFollowers } from "./follow.service";

function rethrowAsApiError(error: unknown, { handle, cityId }: UpdateProfileRequest): never {
  if (isConstraintViolation(error, "profiles_pkey")) {
    throw new ApiError("profile_exists", "the account has a profile");
  }
  if (isConstraintViolation(error, "profiles_handle_key")) {
    throw new ApiError("handle_taken", `handle: ${handle} belongs to another profile`);
  }
  if (isConstraintViolation(error, "profiles_city_id_fkey")) {
    throw new ApiError("validation_failed", `cityId: unknown city ${cityId}`);
  }
  throw error;
}

/** A rider who already has a reserved handle keeps it. */
async function isReservedForViewer({ pool }: Dependencies, viewer: Viewer, handle: string): Promise<boolean> {
  return isReservedHandle(handle) && (await findProfile(pool, viewer.id))?.handle !== handle;
}

async function refuseReservedHandle(
  dependencies: Dependencies,
  viewer: Viewer,
  handle: string,
): Promise<void> {
  if (await isReservedForViewer(dependencies, viewer, handle)) {
    throw new ApiError("handle_taken", `handle: ${handle} is reserved`);
  }
}

export async function getOwnProfile({ pool }: Dependencies, viewer: Viewer): Promise<Profile> {
  return requireFound(await findProfile(pool, viewer.id), `profile ${viewer.id}`);
}

export async function createProfile(
  dependencies: Dependencies,
  viewer: Viewer,
  request: CreateProfileRequest,
): Promise<Profile> {
  await refuseReservedHandle(dependencies, viewer, request.handle);
  await insertProfile(dependencies.pool, viewer.id, request).catch((error) =>
    rethrowAsApiError(error, request),
  );
  return getOwnProfile(dependencies, viewer);
}

export async function updateProfile(
  dependencies: Dependencies,
  viewer: Viewer,
  changes: UpdateProfileRequest,
): Promise<Profile> {
  if (changes.handle) await refuseReservedHandle(dependencies, viewer, changes.handle);
  await runTransaction(dependencies.pool, async (client) => {
    await lockProfile(client, viewer.id);
    if (changes.visibility) await applyVisibilityToHeatMap(client, viewer.id, changes.visibility);
    await updateProfileFields(client, viewer.id, changes);
    if (changes.visibility) await applyVisibilityToFollowers(client, viewer.id, changes.visibility);
  }).catch((error) => rethrowAsApiError(error, changes));
  return getOwnProfile(dependencies, viewer);
}

export async function checkHandleAvailability(
  dependencies: Dependencies,
  viewer: Viewer,
  handle: string,
): Promise<HandleAvailability> {
  if (await isReservedForViewer(dependencies, viewer, handle)) return { isAvailable: false };
  return { isAvailable: !(await isHandleTakenByOther(dependencies.pool, handle, viewer.id)) };
}
