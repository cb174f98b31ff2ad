import type { RideResult } from "@kickwatt/core/ride/RideEngine";
import { createTrimmedPolyline } from "@kickwatt/core/ride/trimRoute";
import type { RideRecording } from "@kickwatt/core/ride/verifyRide";
import { rideMetricsSchema, ridePointSchema, type RidePoint } from "@kickwatt/core/schemas/ride";
import { z } from "zod";
import { createJsonColumnSchema, type LocalDatabase } from "../../storage/LocalDatabase";
import { UPLOAD_STATUSES, type RideSummary, type RunningRide } from "./localRide";

/** Keeps one INSERT under SQLite's limit of bound values. */
const POINTS_PER_INSERT = 100;

const manualPausesColumnSchema = createJsonColumnSchema(
  z.array(z.object({ startedAtMs: z.number(), endedAtMs: z.number().nullable() })),
);

const runningRideRowSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  scooterId: z.string(),
  startedAtMs: z.number(),
  fixOffsetMs: z.number(),
  clockOffsetMs: z.number(),
  manualPauses: manualPausesColumnSchema,
});

const finishedRideRowSchema = runningRideRowSchema.extend({
  endedAtMs: z.number(),
  status: z.enum(UPLOAD_STATUSES),
  rejectReason: z.string().nullable(),
  metrics: createJsonColumnSchema(rideMetricsSchema),
  trimmedPolyline: z.string().nullable(),
});

const SELECT_RIDES = `
  SELECT id, profile_id AS profileId, scooter_id AS scooterId, status, started_at_ms AS startedAtMs,
    ended_at_ms AS endedAtMs, fix_offset_ms AS fixOffsetMs, clock_offset_ms AS clockOffsetMs,
    manual_pauses AS manualPauses, metrics, trimmed_polyline AS trimmedPolyline, reject_reason AS rejectReason
  FROM rides`;

const SELECT_FINISHED_RIDES = `${SELECT_RIDES} WHERE status <> 'recording' AND profile_id = ?`;

/** The rides recorded on this phone, with their raw points. */
export class LocalRideRepository {
  constructor(private readonly database: LocalDatabase) {}

  insertRunningRide({ id, profileId, scooterId, startedAtMs }: RunningRide): Promise<void> {
    const sql =
      "INSERT INTO rides (id, profile_id, scooter_id, started_at_ms, status) VALUES (?, ?, ?, ?, 'recording')";
    return this.database.runStatement(sql, [id, profileId, scooterId, startedAtMs]);
  }

  async findRunningRide(): Promise<RunningRide | null> {
    const [ride] = await this.database.queryRows(
      runningRideRowSchema,
      `${SELECT_RIDES} WHERE status = 'recording'`,
      [],
    );
    return ride ?? null;
  }

  updateRunningRide({ id, manualPauses, fixOffsetMs, clockOffsetMs }: RunningRide): Promise<void> {
    const sql = "UPDATE rides SET manual_pauses = ?, fix_offset_ms = ?, clock_offset_ms = ? WHERE id = ?";
    return this.database.runStatement(sql, [JSON.stringify(manualPauses), fixOffsetMs, clockOffsetMs, id]);
  }

  async insertPoints(rideId: string, points: RidePoint[]): Promise<void> {
    for (let startIndex = 0; startIndex < points.length; startIndex += POINTS_PER_INSERT) {
      const batch = points.slice(startIndex, startIndex + POINTS_PER_INSERT);
      await this.database.runStatement(
        `INSERT OR IGNORE INTO ride_points (ride_id, t, lat, lon, alt, accuracy_m, speed_ms, accel_mag)
         VALUES ${batch.map(() => "(?, ?, ?, ?, ?, ?, ?, ?)").join(", ")}`,
        batch.flatMap(({ t, lat, lon, alt, accuracyM, speedMs, accelMag }) => [
          rideId,
          t,
          lat,
          lon,
          alt,
          accuracyM,
          speedMs,
          accelMag,
        ]),
      );
    }
  }

  listPoints(rideId: string): Promise<RidePoint[]> {
    return this.database.queryRows(
      ridePointSchema,
      `SELECT t, lat, lon, alt, accuracy_m AS accuracyM, speed_ms AS speedMs, accel_mag AS accelMag
       FROM ride_points WHERE ride_id = ? ORDER BY t`,
      [rideId],
    );
  }

  /** Marks the running ride pending, without the points and pauses that follow endedAtMs. */
  async finishRide(ride: RunningRide, endedAtMs: number, { metrics, sections }: RideResult): Promise<void> {
    const manualPauses = ride.manualPauses.filter((pause) => pause.startedAtMs < endedAtMs);
    await this.database.runStatement("DELETE FROM ride_points WHERE ride_id = ? AND t > ?", [
      ride.id,
      endedAtMs,
    ]);
    await this.database.runStatement(
      `UPDATE rides SET status = 'pending', ended_at_ms = ?, manual_pauses = ?, metrics = ?, trimmed_polyline = ?
       WHERE id = ?`,
      [
        endedAtMs,
        JSON.stringify(manualPauses),
        JSON.stringify(metrics),
        createTrimmedPolyline(sections),
        ride.id,
      ],
    );
  }

  updateVerdict(
    rideId: string,
    { status, rejectReason }: Pick<RideSummary, "status" | "rejectReason">,
  ): Promise<void> {
    return this.database.runStatement("UPDATE rides SET status = ?, reject_reason = ? WHERE id = ?", [
      status,
      rejectReason,
      rideId,
    ]);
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

  async findRide(profileId: string, rideId: string): Promise<(RideSummary & RunningRide) | null> {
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
