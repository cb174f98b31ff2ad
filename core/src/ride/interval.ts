import { computeDistanceM } from "../geo/coordinates";
import type { RidePoint } from "../schemas/ride";
import { computeSpeedKmh, KMH_PER_MPS, SECOND_MS } from "../units/conversions";
import { MAX_ACCELERATION_MPS2, MIN_GAP_SECONDS, PAUSE_SPEED_KMH } from "./thresholds";
import type { Interval } from "./types";

export function measureInterval(from: RidePoint, to: RidePoint): Interval {
  const distanceM = computeDistanceM(from, to);
  const seconds = (to.t - from.t) / SECOND_MS;
  return { distanceM, seconds, speedKmh: computeSpeedKmh(distanceM, seconds) };
}

export function isGap(interval: Interval | null): boolean {
  return interval !== null && interval.seconds >= MIN_GAP_SECONDS;
}

/** A gap is judged by how fast it was crossed, since the speed at its end describes one instant. */
export function isStationaryGap(interval: Interval | null): boolean {
  return interval !== null && isGap(interval) && interval.speedKmh <= PAUSE_SPEED_KMH;
}

export function getReceiverSpeedKmh(point: RidePoint): number | null {
  return point.speedMs === null ? null : point.speedMs * KMH_PER_MPS;
}

/** False when either speed is unknown, and for any deceleration. */
export function exceedsMaxAcceleration(
  fromKmh: number | null,
  toKmh: number | null,
  seconds: number,
): boolean {
  if (fromKmh === null || toKmh === null) return false;
  return (toKmh - fromKmh) / KMH_PER_MPS / seconds > MAX_ACCELERATION_MPS2;
}
