import type { RidePoint } from "../schemas/ride";
import { measureRide } from "./measureRide";
import { filterPoints } from "./pointFilter";
import { RideEngine } from "./RideEngine";
import type { ExcludedRange, ManualPause, RecordingAnalysis, RideResult, TimeRange } from "./types";
import { listPauseJumps } from "./verification/pauseJumps";
import { RideVerifier } from "./verification/RideVerifier";

export interface RideRecording extends TimeRange {
  manualPauses: readonly ManualPause[];
  points: readonly RidePoint[];
  /** In any order. They may overlap. */
  excludedRanges?: readonly ExcludedRange[];
}

/** The points that the 30-point rule and the GPX export count. Excluded ranges remove none. */
export function filterRecordingPoints({
  points,
  startedAtMs,
  endedAtMs,
  manualPauses,
}: RideRecording): RidePoint[] {
  return filterPoints(points, { minTimeMs: startedAtMs, maxTimeMs: endedAtMs, manualPauses });
}

/** The costly half of verifyRide. It ignores the excluded ranges, so one analysis serves every edit of a ride. */
export function analyzeRecording(recording: RideRecording): RecordingAnalysis {
  const { startedAtMs, endedAtMs, manualPauses } = recording;
  const points = filterRecordingPoints(recording);
  const verifier = new RideVerifier();
  const engine = new RideEngine(manualPauses, (sample) => verifier.addSample(sample));
  for (const point of points) engine.addPoint(point);
  engine.flushPoints();

  const violations = [...verifier.violations, ...listPauseJumps(engine.steps, manualPauses)];
  return { startedAtMs, endedAtMs, pointCount: points.length, steps: engine.steps, violations };
}

/** Computes the verdict, metrics and counted route of a finished ride from its raw points. */
export function verifyRide(recording: RideRecording): RideResult {
  return measureRide(analyzeRecording(recording), recording.excludedRanges ?? []);
}

const MAX_RATED_SPEED_FACTOR = 2;

/**
 * A speed far above the model's rating is more likely a car's. Such a top speed keeps a ride off the top-speed
 * leaderboard, and such an average speed keeps it off all of them.
 */
export function isSpeedRankable(speedKmh: number, ratedTopSpeedKmh: number): boolean {
  return speedKmh <= ratedTopSpeedKmh * MAX_RATED_SPEED_FACTOR;
}
