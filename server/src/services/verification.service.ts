import { decodePolyline } from "@kickwatt/core/geo/paths";
import { parseRideRecording } from "@kickwatt/core/ride/rideTransfer";
import { createTrimmedPolyline } from "@kickwatt/core/ride/trimRoute";
import { isSpeedRankable, verifyRide } from "@kickwatt/core/ride/verifyRide";
import { listCrossedCells } from "@kickwatt/core/territory/cells";
import type { PoolClient } from "pg";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction } from "../db/database";
import { addSharedCells } from "../repositories/heatMap.repository";
import { enqueueRideJob } from "../repositories/job.repository";
import {
  findPoints,
  findRideUpload,
  findStalledRides,
  type RideUpload,
} from "../repositories/rideUpload.repository";
import {
  getRatedTopSpeedKmh,
  hasOverlappingVerifiedRide,
  insertSplits,
  updateVerdict,
} from "../repositories/verification.repository";
import { awardRideBadges } from "./badge.service";
import { addRideToRankings, lockRiderRankings } from "./ranking.service";

const STALL_TIMEOUT_SECONDS = 15;

export async function storeVerification(client: PoolClient, ride: RideUpload): Promise<void> {
  const points = await findPoints(client, ride.id);
  const result = verifyRide(parseRideRecording(ride, { points, manualPauses: ride.manualPauses }));
  const isOverlapping = await hasOverlappingVerifiedRide(client, ride);
  const rejectReason = result.rejectReason ?? (isOverlapping ? "overlapping_ride" : null);
  const trimmedPolyline = createTrimmedPolyline(result);

  await updateVerdict(client, ride.id, {
    rejectReason,
    metrics: result.metrics,
    isTopSpeedRanked: isSpeedRankable(
      result.metrics.topSpeedKmh,
      await getRatedTopSpeedKmh(client, ride.scooterId),
    ),
    trimmedPolyline,
  });
  await insertSplits(client, ride.id, result.splits);
  if (rejectReason !== null) return;

  // Computed first: the writes below hold a lock that all riders share, until the commit.
  const sharedCellIds = listCrossedCells([decodePolyline(trimmedPolyline ?? "")]);
  await addRideToRankings(client, ride, listCrossedCells(result.sections));
  await addSharedCells(client, ride.id, sharedCellIds);
  await awardRideBadges(client, ride);
}

/** Recomputes a ride from its raw points. Does nothing for a ride that has a verdict or was deleted. */
export function verifyUploadedRide({ pool }: Dependencies, rideId: string): Promise<void> {
  return runTransaction(pool, async (client) => {
    const ownerId = (await findRideUpload(client, rideId))?.ownerId;
    if (!ownerId) return;
    await lockRiderRankings(client, ownerId);
    // Read again: another worker may have verified the ride, or its owner deleted it, before the lock was granted.
    const ride = await findRideUpload(client, rideId);
    if (ride?.status === "uploading") await storeVerification(client, ride);
  });
}

/** graphile-worker keeps a killed worker's jobs locked for 4 hours. This enqueues their rides again. */
export async function requeueStalledRides({ pool }: Dependencies): Promise<void> {
  for (const ride of await findStalledRides(pool, STALL_TIMEOUT_SECONDS)) {
    await enqueueRideJob(pool, "verify_ride", ride.id);
  }
}
