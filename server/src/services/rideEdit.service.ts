import { isDeepStrictEqual } from "node:util";
import { parseExcludedRanges } from "@kickwatt/core/ride/rideTransfer";
import type { UpdateRideRequest } from "@kickwatt/core/schemas/rideUpload";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction } from "../db/database";
import { ApiError } from "../http/ApiError";
import { ensureLeaderboards, rebuildEntries } from "../repositories/leaderboardEntry.repository";
import { updateEditableFields, type RideUpload } from "../repositories/rideUpload.repository";
import { isScooterOwner } from "../repositories/scooter.repository";
import type { Viewer } from "../repositories/session.repository";
import { deleteSplits, isSeasonClosed } from "../repositories/verification.repository";
import { recomputeRideBadges } from "./badge.service";
import { lockRiderRankings, releaseRideCells } from "./ranking.service";
import { requireOwnRide } from "./ride.service";
import { lockUndeletedRide } from "./rideUpload.service";
import { storeVerification } from "./verification.service";

function hasSameMeasurementInput(first: RideUpload, second: RideUpload): boolean {
  return (
    first.scooterId === second.scooterId &&
    isDeepStrictEqual(parseExcludedRanges(first.excludedRanges), parseExcludedRanges(second.excludedRanges))
  );
}

/** Applies all of changes or none. New ranges or another scooter verify the ride again. */
export function editRide(
  { pool }: Dependencies,
  viewer: Viewer,
  rideId: string,
  changes: UpdateRideRequest,
): Promise<void> {
  return runTransaction(pool, async (client) => {
    await lockUndeletedRide(client, viewer, rideId);
    const ride = await requireOwnRide(client, viewer, rideId);
    const editedRide = { ...ride, ...changes };
    if (!(await isScooterOwner(client, editedRide.scooterId, viewer.id))) {
      throw new ApiError("validation_failed", `scooterId: scooter ${editedRide.scooterId} not found`);
    }
    if (ride.status === "uploading" || hasSameMeasurementInput(ride, editedRide)) {
      return updateEditableFields(client, editedRide);
    }
    if (await isSeasonClosed(client, ride.startedAt)) {
      throw new ApiError("season_closed", `the season of ride ${rideId} is closed`);
    }

    await lockRiderRankings(client, viewer.id);
    const previousLeaderboardIds = await ensureLeaderboards(client, [rideId]);
    await releaseRideCells(client, ride);
    await deleteSplits(client, rideId);
    await updateEditableFields(client, editedRide);
    await storeVerification(client, editedRide);
    await rebuildEntries(client, viewer.id, previousLeaderboardIds);
    await recomputeRideBadges(client, viewer.id);
    if (ride.status === "verified" && (await requireOwnRide(client, viewer, rideId)).status === "rejected") {
      throw new ApiError("edit_would_reject", `the edit would reject ride ${rideId}`);
    }
  });
}
