import type { RideResult } from "@kickwatt/core/ride/types";
import { createTrimmedPolyline } from "@kickwatt/core/ride/trimRoute";
import type { RidePoint } from "@kickwatt/core/schemas/ride";
import { z } from "zod";
import type { LocalDatabase } from "../../storage/LocalDatabase";
import type { RideSummary, RunningRide } from "./localRide";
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
});

const SELECT_RUNNING_RIDE = `
  SELECT id, profile_id AS profileId, scooter_id AS scooterId, started_at_ms AS startedAtMs,
    fix_offset_ms AS fixOffsetMs, clock_offset_ms AS clockOffsetMs, manual_pauses AS manualPauses
  FROM rides WHERE status = 'recording'`;

/** The ride between Start and Finish, with its raw points. LocalRideRepository reads it once it is finished. */
export class RunningRideRepository {
  constructor(private readonly database: LocalDatabase) {}

  insertRunningRide({ id, profileId, scooterId, startedAtMs }: RunningRide): Promise<void> {
    const sql =
      "INSERT INTO rides (id, profile_id, scooter_id, started_at_ms, status) VALUES (?, ?, ?, ?, 'recording')";
    return this.database.runStatement(sql, [id, profileId, scooterId, startedAtMs]);
  }

  async findRunningRide(): Promise<RunningRide | null> {
    const [ride] = await this.database.queryRows(runningRideRowSchema, SELECT_RUNNING_RIDE, []);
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
}
