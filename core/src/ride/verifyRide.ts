import type { RidePoint } from "../schemas/ride";
import { filterPoints } from "./pointFilter";
import { RideEngine, type RideResult } from "./RideEngine";
import type { ManualPause } from "./types";

export interface RideRecording {
  startedAtMs: number;
  endedAtMs: number;
  manualPauses: readonly ManualPause[];
  points: readonly RidePoint[];
}

/** The points that the 30-point rule and the GPX export count. */
export function filterRecordingPoints({
  points,
  startedAtMs,
  endedAtMs,
  manualPauses,
}: RideRecording): RidePoint[] {
  return filterPoints(points, { minTimeMs: startedAtMs, maxTimeMs: endedAtMs, manualPauses });
}

/** Computes the verdict, metrics and counted route of a finished ride from its raw points. */
export function verifyRide(recording: RideRecording): RideResult {
  const engine = new RideEngine(recording.manualPauses);
  for (const point of filterRecordingPoints(recording)) engine.addPoint(point);
  return engine.finishRide();
}

const MAX_RATED_SPEED_FACTOR = 2;

/** A top speed far above the model's rating is more likely a car's, so it stays off the top-speed leaderboard. */
export function isTopSpeedRankable(topSpeedKmh: number, ratedTopSpeedKmh: number): boolean {
  return topSpeedKmh <= ratedTopSpeedKmh * MAX_RATED_SPEED_FACTOR;
}
