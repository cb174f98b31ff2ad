import type { RideResult } from "@kickwatt/core/ride/types";
import { createTrimmedPolyline } from "@kickwatt/core/ride/trimRoute";
import type { RidePoint } from "@kickwatt/core/schemas/ride";
import { z } from "zod";
import { createJsonColumnSchema, type LocalDatabase } from "../../storage/LocalDatabase";
import { AUTO_FINISH_REASONS, type AutoFinishNotice, type RideSummary, type RunningRide } from "./localRide";
import { manualPausesColumnSchema, selectRidePoints } from "./rideRows";

/** Keeps one INSERT under SQLite's limit of bound values. */
const POINTS_PER_INSERT = 100;

const runningRideRowSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  scooterId: z.string(),
  startedAtMs: z.number(),
  fixOffsetMs: z.number(),
  clockOffsetMs: z.number(),
  manualPauses: manualPausesColumnSchema,
  scooterMaxSpeedKmh: z.number().nullable(),
  ridingConfirmedAtMs: createJsonColumnSchema(z.array(z.number())),
});

const noticeRowSchema = z.object({
  profileId: z.string(),
  rideId: z.string().nullable(),
  reason: z.enum(AUTO_FINISH_REASONS),
});

const SELECT_RUNNING_RIDE = `
  SELECT id, profile_id AS profileId, scooter_id AS scooterId, started_at_ms AS startedAtMs,
    fix_offset_ms AS fixOffsetMs, clock_offset_ms AS clockOffsetMs, manual_pauses AS manualPauses,
    scooter_max_speed_kmh AS scooterMaxSpeedKmh, riding_confirmed_at_ms AS ridingConfirmedAtMs
  FROM rides WHERE status = 'recording'`;

/** The ride between Start and Finish, with its raw points. LocalRideRepository reads it once it is finished. */
export class RunningRideRepository {
  constructor(private readonly database: LocalDatabase) {}

  insertRunningRide(ride: RunningRide): Promise<void> {
    const { id, profileId, scooterId, startedAtMs, scooterMaxSpeedKmh = null } = ride;
    return this.database.runStatement(
      `INSERT INTO rides (id, profile_id, scooter_id, started_at_ms, scooter_max_speed_kmh, status)
       VALUES (?, ?, ?, ?, ?, 'recording')`,
      [id, profileId, scooterId, startedAtMs, scooterMaxSpeedKmh],
    );
  }

  async findRunningRide(): Promise<RunningRide | null> {
    const [ride] = await this.database.queryRows(runningRideRowSchema, SELECT_RUNNING_RIDE, []);
    return ride ?? null;
  }

  updateRunningRide(ride: RunningRide): Promise<void> {
    return this.database.runStatement(
      `UPDATE rides SET manual_pauses = ?, fix_offset_ms = ?, clock_offset_ms = ?, scooter_id = ?,
         scooter_max_speed_kmh = ?, riding_confirmed_at_ms = ?
       WHERE id = ?`,
      [
        JSON.stringify(ride.manualPauses),
        ride.fixOffsetMs,
        ride.clockOffsetMs,
        ride.scooterId,
        ride.scooterMaxSpeedKmh,
        JSON.stringify(ride.ridingConfirmedAtMs),
        ride.id,
      ],
    );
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
    return selectRidePoints(this.database, rideId);
  }

  /**
   * Marks the running ride pending, without the points and pauses that follow endedAtMs.
   * result was measured with excludedRanges.
   */
  async finishRide(
    ride: RunningRide,
    endedAtMs: number,
    result: RideResult,
    excludedRanges: RideSummary["excludedRanges"] = [],
  ): Promise<void> {
    const manualPauses = ride.manualPauses.filter((pause) => pause.startedAtMs < endedAtMs);
    await this.database.runStatement("DELETE FROM ride_points WHERE ride_id = ? AND t > ?", [
      ride.id,
      endedAtMs,
    ]);
    await this.database.runStatement(
      `UPDATE rides SET status = 'pending', ended_at_ms = ?, manual_pauses = ?, excluded_ranges = ?, metrics = ?,
         trimmed_polyline = ?
       WHERE id = ?`,
      [
        endedAtMs,
        JSON.stringify(manualPauses),
        JSON.stringify(excludedRanges),
        JSON.stringify(result.metrics),
        createTrimmedPolyline(result),
        ride.id,
      ],
    );
  }

  /** Cascades to the ride's points. */
  deleteRunningRide(): Promise<void> {
    return this.database.runStatement("DELETE FROM rides WHERE status = 'recording'", []);
  }

  insertAutoFinishNotice({ profileId, rideId, reason }: AutoFinishNotice): Promise<void> {
    const sql = "INSERT OR REPLACE INTO auto_finish_notices (profile_id, ride_id, reason) VALUES (?, ?, ?)";
    return this.database.runStatement(sql, [profileId, rideId, reason]);
  }

  /** There is at most one, because starting a ride deletes it. */
  async findAutoFinishNotice(): Promise<AutoFinishNotice | null> {
    const sql = "SELECT profile_id AS profileId, ride_id AS rideId, reason FROM auto_finish_notices";
    const [notice] = await this.database.queryRows(noticeRowSchema, sql, []);
    return notice ?? null;
  }

  deleteAutoFinishNotice(): Promise<void> {
    return this.database.runStatement("DELETE FROM auto_finish_notices", []);
  }
}
