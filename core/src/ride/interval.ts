import { computeDistanceM, type Coordinate } from "../geo/coordinates";
import type { RidePoint } from "../schemas/ride";
import { computeSpeedKmh, KMH_PER_MPS, SECOND_MS } from "../units/conversions";
import {
  MAX_ACCELERATION_MPS2,
  MAX_CORRECTION_M,
  MAX_SHORT_GAP_SECONDS,
  MAX_SPEED_KMH,
  MIN_GAP_SECONDS,
  MIN_RIDING_SPEED_KMH,
  PAUSE_SPEED_KMH,
} from "./thresholds";
import type { Interval } from "./types";

type TimedCoordinate = Coordinate & { t: number };

export function measureInterval(from: TimedCoordinate, to: TimedCoordinate): Interval {
  const distanceM = computeDistanceM(from, to);
  const seconds = (to.t - from.t) / SECOND_MS;
  return { distanceM, seconds, speedKmh: computeSpeedKmh(distanceM, seconds) };
}

export function isGap(interval: Interval | null): boolean {
  return interval !== null && interval.seconds >= MIN_GAP_SECONDS;
}

/** A gap is judged by how fast it was crossed, since the speed at its end describes one instant. */
export function isGapWithStop(interval: Interval): boolean {
  if (!isGap(interval)) return false;
  return interval.seconds > MAX_SHORT_GAP_SECONDS
    ? interval.speedKmh < MIN_RIDING_SPEED_KMH
    : interval.speedKmh <= PAUSE_SPEED_KMH;
}

export function exceedsMaxSpeed(interval: Interval): boolean {
  return interval.speedKmh > MAX_SPEED_KMH;
}

/** True for an interval that is too fast for a scooter and too long for a receiver's correction. */
export function isLongJump(interval: Interval): boolean {
  return interval.distanceM > MAX_CORRECTION_M && exceedsMaxSpeed(interval);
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

export function hasSamePosition(first: Coordinate, second: Coordinate): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}
