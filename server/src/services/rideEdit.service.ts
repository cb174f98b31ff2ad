import type { EditRideRequest } from "@kickwatt/core/schemas/rideUpload";
import type { PoolClient } from "pg";
import type { Dependencies } from "../composition/dependencies";
import { runTransaction, type Queryable } from "../db/database";
import { ApiError } from "../http/ApiError";
import { measureRecording, type RideMeasurement } from "../recordings/recordingTasks";
import { findPeriodKeys, rebuildEntries } from "../repositories/leaderboardEntry.repository";
import { lockProfile } from "../repositories/profile.repository";
import {
  findFieldEditTimes,
  updateFieldEditTimes,
  type FieldEditTimes,
} from "../repositories/rideEditTime.repository";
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
  editTimes: FieldEditTimes;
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

/** A queued or repeated request can arrive after another phone's later edit, whose fields it must leave alone. */
function omitStaleChanges({ editedAt, ...changes }: EditRideRequest, storedTimes: FieldEditTimes) {
  // A phone whose clock is ahead must not block later edits.
  const editedAtMs = editedAt ? Math.min(Date.parse(editedAt), Date.now()) : Date.now();
  const entries = Object.entries(changes).filter(([field]) => editedAtMs >= (storedTimes[field] ?? 0));
  return {
    changes: Object.fromEntries(entries),
    editTimes: { ...storedTimes, ...Object.fromEntries(entries.map(([field]) => [field, editedAtMs])) },
  };
}

/** Throws for an edit that is refused whatever its measurement. */
async function planEdit(
  db: Queryable,
  viewer: Viewer,
  rideId: string,
  request: EditRideRequest,
): Promise<EditPlan> {
  await requireUndeletedRide(db, viewer, rideId);
  const ride = await requireOwnRide(db, viewer, rideId);
  const { changes, editTimes } = omitStaleChanges(request, await findFieldEditTimes(db, rideId));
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
  return { ride, editedRide, editTimes, step };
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

/** Applies request whole or not at all. The ride is measured before the transaction, so that no lock waits for the engine. */
export async function editRide(
  dependencies: Dependencies,
  viewer: Viewer,
  rideId: string,
  request: EditRideRequest,
): Promise<void> {
  const { pool, recordingProcesses } = dependencies;
  const firstPlan = await planEdit(pool, viewer, rideId, request);
  const measurement =
    firstPlan.step === "measure"
      ? await recordingProcesses.runTask(measureRecording, firstPlan.editedRide)
      : null;

  const isPlanStale = await runTransaction(pool, async (client) => {
    await lockProfile(client, viewer.id);
    // Plan again: the first verdict or another phone's edit may have come before the lock.
    const plan = await planEdit(client, viewer, rideId, request);
    if (plan.step !== firstPlan.step || !haveSameRanges(plan.editedRide, firstPlan.editedRide)) return true;

    const isHeatMapAffected =
      measurement !== null || plan.ride.isHiddenFromOthers !== plan.editedRide.isHiddenFromOthers;
    if (isHeatMapAffected) await removeSharedCells(client, rideId);
    await updateEditableFields(client, plan.editedRide);
    await updateFieldEditTimes(client, rideId, plan.editTimes);
    if (plan.step === "rank") await rankWithNewScooter(client, plan.editedRide);
    if (measurement) await replaceVerdict(client, plan, measurement);
    if (isHeatMapAffected) await addSharedCells(client, rideId);
    return false;
  });
  if (isPlanStale) await editRide(dependencies, viewer, rideId, request);
}
