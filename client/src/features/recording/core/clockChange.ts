import { computeDistanceM } from "@kickwatt/core/geo/coordinates";
import { hasUsableAccuracy } from "@kickwatt/core/ride/pointFilter";
import type { RidePoint } from "@kickwatt/core/schemas/ride";

const MIN_CHANGE_MS = 10_000;
/** Above this speed, two fixes that are one interval's travel apart cannot have a stop between them. */
const MIN_CONTINUOUS_SPEED_MPS = 3;
/** The lower bound excludes a receiver that repeats its last position in a tunnel. */
const CONTINUOUS_TRAVEL_SECONDS = { min: 0.3, max: 2 };

/**
 * True if the timestamps step from previous to next while the positions run on. nextAgeMs is the age of next by the
 * phone's clock: a redelivered fix steps back too, but it is old.
 */
export function isClockChange(previous: RidePoint, next: RidePoint, nextAgeMs: number): boolean {
  const stepMs = next.t - previous.t;
  const isStep = stepMs > MIN_CHANGE_MS || (stepMs < -MIN_CHANGE_MS && Math.abs(nextAgeMs) <= MIN_CHANGE_MS);
  const speedMps = Math.min(previous.speedMs ?? 0, next.speedMs ?? 0);
  if (!isStep || speedMps <= MIN_CONTINUOUS_SPEED_MPS || !hasUsableAccuracy(next)) return false;
  const travelSeconds = computeDistanceM(previous, next) / speedMps;
  return travelSeconds > CONTINUOUS_TRAVEL_SECONDS.min && travelSeconds < CONTINUOUS_TRAVEL_SECONDS.max;
}
