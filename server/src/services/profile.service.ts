import type {
  CreateProfileRequest,
  HandleAvailability,
  Profile,
  UpdateProfileRequest,
} from "@kickwatt/core/schemas/profile";
import type { Dependencies } from "../composition/dependencies";
import { isConstraintViolation } from "../db/database";
import { ApiError, requireFound } from "../http/ApiError";
import {
  findProfile,
  insertProfile,
  isHandleTakenByOther,
  updateProfileFields,
} from "../repositories/profile.repository";
import type { Viewer } from "../repositories/session.repository";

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

export async function getOwnProfile({ pool }: Dependencies, viewer: Viewer): Promise<Profile> {
  return requireFound(await findProfile(pool, viewer.id), `profile ${viewer.id}`);
}

export async function createProfile(
  dependencies: Dependencies,
  viewer: Viewer,
  request: CreateProfileRequest,
): Promise<Profile> {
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
  await updateProfileFields(dependencies.pool, viewer.id, changes).catch((error) =>
    rethrowAsApiError(error, changes),
  );
  return getOwnProfile(dependencies, viewer);
}

export async function checkHandleAvailability(
  { pool }: Dependencies,
  viewer: Viewer,
  handle: string,
): Promise<HandleAvailability> {
  return { isAvailable: !(await isHandleTakenByOther(pool, handle, viewer.id)) };
}
