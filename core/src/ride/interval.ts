import { computeDistanceM } from "../geo/coordinates";
import type { RidePoint } from "../schemas/ride";
import { computeSpeedKmh, KMH_PER_MS, SECOND_MS } from "../units/conversions";
import { MAX_ACCELERATION_MS2 } from "./thresholds";
import type { Interval } from "./types";

export function measureInterval(from: RidePoint, to: RidePoint): Interval {
  const distanceM = computeDistanceM(from, to);
  const seconds = (to.t - from.t) / SECOND_MS;
  return { distanceM, seconds, speedKmh: computeSpeedKmh(distanceM, seconds) };
}

export function getReceiverSpeedKmh(point: RidePoint): number | null {
  return point.speedMs === null ? null : point.speedMs * KMH_PER_MS;
}

/** False when either speed is unknown, and for any deceleration. */
export function exceedsMaxAcceleration(
  fromKmh: number | null,
  toKmh: number | null,
  seconds: number,
): boolean {
  if (fromKmh === null || toKmh === null) return false;
  return (toKmh - fromKmh) / KMH_PER_MS / seconds > MAX_ACCELERATION_MS2;
}
