import { MAX_SPEED_KMH } from "@kickwatt/core/ride/thresholds";
import type { Scooter } from "@kickwatt/core/schemas/scooter";
import { convertSpeed, convertToKilometres, type Units } from "@kickwatt/core/units/conversions";

/** In km/h or mph. */
const SPEED_STEP = 5;

export interface MaxSpeedOffer {
  scooter: Scooter;
  maxSpeedKmh: number;
}

/** Rounds riddenSpeedKmh up to a new top speed for scooter. Null when scooter is read-only or already as fast. */
export function createMaxSpeedOffer(
  scooter: Scooter,
  riddenSpeedKmh: number,
  units: Units,
): MaxSpeedOffer | null {
  const speed = Math.ceil(Math.round(convertSpeed(riddenSpeedKmh, units)) / SPEED_STEP) * SPEED_STEP;
  const maxSpeedKmh = Math.min(MAX_SPEED_KMH, Math.round(convertToKilometres(speed, units)));
  return scooter.active && maxSpeedKmh > scooter.maxSpeedKmh ? { scooter, maxSpeedKmh } : null;
}
