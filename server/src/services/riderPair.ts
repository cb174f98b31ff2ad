import type { Pool, PoolClient } from "pg";
import { runTransaction } from "../db/database";
import { ApiError } from "../http/ApiError";
import { lockProfilePair } from "../repositories/rider.repository";
import type { Viewer } from "../repositories/session.repository";

/**
 * Runs a transaction that holds the locks of the viewer's profile and of profileId.
 * Throws own_profile for the viewer's id and not_found for an unknown one.
 */
export async function runPairTransaction<Result>(
  pool: Pool,
  viewer: Viewer,
  profileId: string,
  runQueries: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  if (profileId === viewer.id) {
    throw new ApiError("own_profile", `id: ${profileId} is the viewer's own profile`);
  }
  return runTransaction(pool, async (client) => {
    if (!(await lockProfilePair(client, viewer.id, profileId))) {
      throw new ApiError("not_found", `profile ${profileId} not found`);
    }
    return runQueries(client);
  });
}
