import type { RideRecording } from "@kickwatt/core/ride/verifyRide";
import { rideMetricsSchema, type RidePoint } from "@kickwatt/core/schemas/ride";
import { z } from "zod";
import { createJsonColumnSchema, type LocalDatabase } from "../../storage/LocalDatabase";
import { UPLOAD_STATUSES, type RideSummary } from "./localRide";
import { excludedRangesColumnSchema, manualPausesColumnSchema, selectRidePoints } from "./rideRows";

const finishedRideRowSchema = z.object({
  id: z.string(),
  scooterId: z.string(),
  startedAtMs: z.number(),
  endedAtMs: z.number(),
  manualPauses: manualPausesColumnSchema,
  excludedRanges: excludedRangesColumnSchema,
  title: z.string().nullable(),
  isHiddenFromOthers: z.int().transform(Boolean),
  status: z.enum(UPLOAD_STATUSES),
  rejectReason: z.string().nullable(),
  metrics: createJsonColumnSchema(rideMetricsSchema),
  trimmedPolyline: z.string().nullable(),
});

const SELECT_FINISHED_RIDES = `
  SELECT id, scooter_id AS scooterId, started_at_ms AS startedAtMs, ended_at_ms AS endedAtMs,
    manual_pauses AS manualPauses, excluded_ranges AS excludedRanges, title,
    is_hidden_from_others AS isHiddenFromOthers, status, reject_reason AS rejectReason, metrics,
    trimmed_polyline AS trimmedPolyline
  FROM rides WHERE status <> 'recording' AND profile_id = ?`;

/** The finished rides that this phone recorded, with their raw points. */
export class LocalRideRepository {
  constructor(private readonly database: LocalDatabase) {}

  listPoints(rideId: string): Promise<RidePoint[]> {
    return selectRidePoints(this.database, rideId);
  }

  /** Stores a verdict or a confirmed edit. The times, pauses and points of a finished ride never change. */
  updateRide(ride: RideSummary): Promise<void> {
    return this.database.runStatement(
      `UPDATE rides SET scooter_id = ?, excluded_ranges = ?, title = ?, is_hidden_from_others = ?, status = ?,
         reject_reason = ?, metrics = ?, trimmed_polyline = ?
       WHERE id = ?`,
      [
        ride.scooterId,
        JSON.stringify(ride.excludedRanges),
        ride.title,
        Number(ride.isHiddenFromOthers),
        ride.status,
        ride.rejectReason,
        JSON.stringify(ride.metrics),
        ride.trimmedPolyline,
        ride.id,
      ],
    );
  }

  /** errorCode is the code with which the server refused the upload. */
  markRideRejected(rideId: string, errorCode: string | null): Promise<void> {
    const sql = "UPDATE rides SET status = 'rejected', reject_reason = ? WHERE id = ?";
    return this.database.runStatement(sql, [errorCode, rideId]);
  }

  /** Oldest first. */
  listPendingRides(profileId: string): Promise<RideSummary[]> {
    return this.database.queryRows(
      finishedRideRowSchema,
      `${SELECT_FINISHED_RIDES} AND status = 'pending' ORDER BY started_at_ms`,
      [profileId],
    );
  }

  /** The finished rides that started at or after minStartedAtMs, and pending rides of any age. */
  listRecentRides(profileId: string, minStartedAtMs: number): Promise<RideSummary[]> {
    const sql = `${SELECT_FINISHED_RIDES} AND (started_at_ms >= ? OR status = 'pending')`;
    return this.database.queryRows(finishedRideRowSchema, sql, [profileId, minStartedAtMs]);
  }

  async findRide(
    profileId: string,
    rideId: string,
  ): Promise<(RideSummary & Omit<RideRecording, "points">) | null> {
    const [ride] = await this.database.queryRows(
      finishedRideRowSchema,
      `${SELECT_FINISHED_RIDES} AND id = ?`,
      [profileId, rideId],
    );
    return ride ?? null;
  }

  async findRecording(profileId: string, rideId: string): Promise<(RideSummary & RideRecording) | null> {
    const ride = await this.findRide(profileId, rideId);
    return ride && { ...ride, points: await this.listPoints(rideId) };
  }

  /** Cascades to the ride's points. */
  deleteRide(profileId: string, rideId: string): Promise<void> {
    return this.database.runStatement("DELETE FROM rides WHERE profile_id = ? AND id = ?", [
      profileId,
      rideId,
    ]);
  }
}
