import type { Dependencies } from "../composition/dependencies";
import { runTransaction } from "../db/database";
import { ApiError } from "../http/ApiError";
import { findPeriodKeys, rebuildEntries } from "../repositories/leaderboardEntry.repository";
import { lockProfile } from "../repositories/profile.repository";
import { upsertRideTombstone } from "../repositories/rideTombstone.repository";
import { deleteRideRow, findRideUpload } from "../repositories/rideUpload.repository";
import type { Viewer } from "../repositories/session.repository";
import { removeSharedCells } from "../repositories/sharedCell.repository";
import { recomputeRideBadges } from "./badge.service";
import { replaceRideCells } from "./rideCells";

/**
 * Leaves every total as if the ride had never been uploaded.
 * Also succeeds for an unknown id, because a deletion can overtake the ride's upload.
 */
export function deleteRide({ pool }: Dependencies, viewer: Viewer, rideId: string): Promise<void> {
  return runTransaction(pool, async (client) => {
    await lockProfile(client, viewer.id);
    const ride = await findRideUpload(client, rideId);
    if (ride && ride.ownerId !== viewer.id) throw new ApiError("not_found", `ride ${rideId} not found`);
    await upsertRideTombstone(client, viewer.id, rideId, "deleted");
    if (ride?.status !== "verified") return deleteRideRow(client, rideId);

    await removeSharedCells(client, rideId);
    const changedRideIds = await replaceRideCells(client, ride, { cellIds: [], sharedCellIds: [] });
    const periodKeys = await findPeriodKeys(client, changedRideIds);
    await deleteRideRow(client, rideId);
    await rebuildEntries(client, [viewer.id], periodKeys);
    await recomputeRideBadges(client, viewer.id);
  });
}
