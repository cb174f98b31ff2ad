import { isDeepStrictEqual } from "node:util";
import { parseExcludedRanges } from "@kickwatt/core/ride/rideTransfer";
import { isSpeedRankable } from "@kickwatt/core/ride/verifyRide";
import type { CreateRideRequest } from "@kickwatt/core/schemas/rideUpload";
import { HOUR_MS } from "@kickwatt/core/units/conversions";
import type { PoolClient } from "pg";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction } from "../db/database";
import { measureRecording, type RideMeasurement } from "../recordings/recordingTasks";
import { enqueueRideJob, findStalledVerifications } from "../repositories/job.repository";
import { findPeriodKeys, rebuildEntries } from "../repositories/leaderboardEntry.repository";
import { findCompressedBatches } from "../repositories/pointBatch.repository";
import { lockProfile } from "../repositories/profile.repository";
import { updateReachedRank } from "../repositories/reachedRank.repository";
import { findRideUpload, type RideUpload } from "../repositories/rideUpload.repository";
import { addSharedCells } from "../repositories/sharedCell.repository";
import {
  getRideSpeeds,
  hasOverlappingVerifiedRide,
  replaceSplits,
  updateVerdict,
  type RankingFlags,
  type RideSpeeds,
} from "../repositories/verification.repository";
import { awardRideBadges } from "./badge.service";
import { replaceRideCells } from "./rideCells";

const STALL_TIMEOUT_SECONDS = 15;
const LONG_RIDE_DURATION_MS = 3 * HOUR_MS;
const LONG_RIDE_POINT_COUNT = 12_000;

/** A long ride takes seconds to measure, which must not delay other riders' verdicts. */
export function isLongRide({ startedAt, endedAt, pointCount }: CreateRideRequest): boolean {
  return (
    pointCount > LONG_RIDE_POINT_COUNT || Date.parse(endedAt) - Date.parse(startedAt) > LONG_RIDE_DURATION_MS
  );
}

export function haveSameRanges(first: RideUpload, second: RideUpload): boolean {
  return isDeepStrictEqual(
    parseExcludedRanges(first.excludedRanges),
    parseExcludedRanges(second.excludedRanges),
  );
}

export function computeRankingFlags({
  topSpeedKmh,
  avgSpeedKmh,
  ratedTopSpeedKmh,
}: RideSpeeds): RankingFlags {
  return {
    isTopSpeedRanked: isSpeedRankable(topSpeedKmh, ratedTopSpeedKmh),
    unrankedReason: isSpeedRankable(avgSpeedKmh, ratedTopSpeedKmh) ? null : "average_speed_too_high",
  };
}

/** Adds the one rule that depends on the owner's other rides to the engine's verdict. */
export async function applyOverlapRule(
  client: PoolClient,
  ride: RideUpload,
  measurement: RideMeasurement,
): Promise<RideMeasurement> {
  if (measurement.rejectReason) return measurement;
  const isOverlapping = await hasOverlappingVerifiedRide(client, ride, measurement.countedRanges);
  return isOverlapping ? { ...measurement, rejectReason: "overlapping_ride" } : measurement;
}

/** Writes the verdict, and for a verified ride its splits, cells, entries and rank. The caller has locked the profile. */
export async function storeVerdict(
  client: PoolClient,
  ride: RideUpload,
  verdict: RideMeasurement,
): Promise<void> {
  if (verdict.rejectReason) {
    return updateVerdict(client, ride.id, { ...verdict, isTopSpeedRanked: true, unrankedReason: null });
  }
  const { ratedTopSpeedKmh } = await getRideSpeeds(client, ride.id);
  await updateVerdict(client, ride.id, {
    ...verdict,
    ...computeRankingFlags({ ...verdict.metrics, ratedTopSpeedKmh }),
  });
  await replaceSplits(client, ride.id, verdict.splits);
  const changedRideIds = await replaceRideCells(client, ride, verdict);
  await rebuildEntries(client, [ride.ownerId], await findPeriodKeys(client, changedRideIds));
  await updateReachedRank(client, ride.id);
}

/** Gives a ride its first verdict. Does nothing for a ride that has one or was deleted. */
export async function verifyUploadedRide(dependencies: Dependencies, rideId: string): Promise<void> {
  const { pool, recordingProcesses } = dependencies;
  const measuredRide = await findRideUpload(pool, rideId);
  if (measuredRide?.status !== "uploading") return;
  const measurement = isLongRide(measuredRide)
    ? await recordingProcesses.runTask(measureRecording, measuredRide)
    : measureRecording({ ride: measuredRide, compressedBatches: await findCompressedBatches(pool, rideId) });

  const isMeasurementStale = await runTransaction(pool, async (client) => {
    await lockProfile(client, measuredRide.ownerId);
    // Read again: another worker may have verified the ride, or its owner edited or deleted it.
    const ride = await findRideUpload(client, rideId);
    if (ride?.status !== "uploading") return false;
    if (!haveSameRanges(ride, measuredRide)) return true;

    const verdict = await applyOverlapRule(client, ride, measurement);
    await storeVerdict(client, ride, verdict);
    if (!verdict.rejectReason) {
      await addSharedCells(client, rideId);
      await awardRideBadges(client, ride);
    }
    return false;
  });
  if (isMeasurementStale) await verifyUploadedRide(dependencies, rideId);
}

/** graphile-worker keeps a killed worker's jobs locked for 4 hours. This enqueues their rides again. */
export async function requeueStalledRides({ pool }: Dependencies): Promise<void> {
  for (const { rideId, ...jobOptions } of await findStalledVerifications(pool, STALL_TIMEOUT_SECONDS)) {
    await enqueueRideJob(pool, "verify_ride", rideId, jobOptions);
  }
}
