import type { UpdateRideRequest } from "@kickwatt/core/schemas/rideUpload";
import type { PoolClient } from "pg";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction, type Queryable } from "../db/database";
import { ApiError } from "../http/ApiError";
import { measureRecording, type RideMeasurement } from "../recordings/recordingTasks";
import { findPeriodKeys, rebuildEntries } from "../repositories/leaderboardEntry.repository";
import { lockProfile } from "../repositories/profile.repository";
import { updateEditableFields, type RideUpload } from "../repositories/rideUpload.repository";
import { isScooterOwner } from "../repositories/scooter.repository";
import type { Viewer } from "../repositories/session.repository";
import { addSharedCells, removeSharedCells } from "../repositories/sharedCell.repository";
import { getRideSpeeds, isSeasonClosed, updateRankingFlags } from "../repositories/verification.repository";
import { recomputeRideBadges } from "./badge.service";
import { requireOwnRide, requireUndeletedRide } from "./ride.service";
import { applyOverlapRule, computeRankingFlags, haveSameRanges, storeVerdict } from "./verification.service";

interface EditPlan {
  ride: RideUpload;
  editedRide: RideUpload;
  /** What the edit needs besides storing its fields. */
  step: "none" | "rank" | "measure";
}

function chooseStep(ride: RideUpload, editedRide: RideUpload): EditPlan["step"] {
  if (ride.status === "uploading") return "none";
  if (!haveSameRanges(ride, editedRide)) return "measure";
  if (ride.scooterId === editedRide.scooterId) return "none";
  // A verified ride keeps its metrics, which an earlier engine may have computed, until its ranges change.
  return ride.status === "verified" ? "rank" : "measure";
}

/** Throws for an edit that is refused whatever its measurement. */
async function planEdit(
  db: Queryable,
  viewer: Viewer,
  rideId: string,
  changes: UpdateRideRequest,
): Promise<EditPlan> {
  await requireUndeletedRide(db, viewer, rideId);
  const ride = await requireOwnRide(db, viewer, rideId);
  const editedRide = { ...ride, ...changes };
  if (!(await isScooterOwner(db, editedRide.scooterId, viewer.id))) {
    throw new ApiError("validation_failed", `scooterId: scooter ${editedRide.scooterId} not found`);
  }
  const step = chooseStep(ride, editedRide);
  if (step !== "none" && (await isSeasonClosed(db, ride.startedAt))) {
    throw new ApiError(
      "season_closed",
      `excludedRanges and scooterId are fixed: the season of ride ${rideId} is closed`,
    );
  }
  return { ride, editedRide, step };
}

async function rankWithNewScooter(client: PoolClient, ride: RideUpload): Promise<void> {
  await updateRankingFlags(client, ride.id, computeRankingFlags(await getRideSpeeds(client, ride.id)));
  await rebuildEntries(client, [ride.ownerId], await findPeriodKeys(client, [ride.id]));
}

async function replaceVerdict(
  client: PoolClient,
  { ride, editedRide }: EditPlan,
  measurement: RideMeasurement,
): Promise<void> {
  const verdict = await applyOverlapRule(client, editedRide, measurement);
  if (verdict.rejectReason && ride.status === "verified") {
    throw new ApiError(
      "edit_would_reject",
      `excludedRanges would reject ride ${ride.id} as ${verdict.rejectReason}`,
    );
  }
  if (verdict.rejectReason && haveSameRanges(ride, editedRide)) return;
  await storeVerdict(client, editedRide, verdict);
  await recomputeRideBadges(client, ride.ownerId);
}

/** Applies all of changes or none. The ride is measured before the transaction, so that no lock waits for the engine. */
export async function editRide(
  dependencies: Dependencies,
  viewer: Viewer,
  rideId: string,
  changes: UpdateRideRequest,
): Promise<void> {
  const { pool, recordingProcesses } = dependencies;
  const firstPlan = await planEdit(pool, viewer, rideId, changes);
  const measurement =
    firstPlan.step === "measure"
      ? await recordingProcesses.runTask(measureRecording, firstPlan.editedRide)
      : null;

  const isPlanStale = await runTransaction(pool, async (client) => {
    await lockProfile(client, viewer.id);
    // Plan again: the first verdict or another phone's edit may have come before the lock.
    const plan = await planEdit(client, viewer, rideId, changes);
    if (plan.step !== firstPlan.step || !haveSameRanges(plan.editedRide, firstPlan.editedRide)) return true;

    const isHeatMapAffected =
      measurement !== null || plan.ride.isHiddenFromOthers !== plan.editedRide.isHiddenFromOthers;
    if (isHeatMapAffected) await removeSharedCells(client, rideId);
    await updateEditableFields(client, plan.editedRide);
    if (plan.step === "rank") await rankWithNewScooter(client, plan.editedRide);
    if (measurement) await replaceVerdict(client, plan, measurement);
    if (isHeatMapAffected) await addSharedCells(client, rideId);
    return false;
  });
  if (isPlanStale) await editRide(dependencies, viewer, rideId, changes);
}
