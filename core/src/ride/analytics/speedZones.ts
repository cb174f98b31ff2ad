import { convertSpeed, roundToDecimals, type Units } from "../../units/conversions";
import type { TrackSection } from "../types";
import { listTrackSegments } from "./trackSegments";

/** The lower bound of each zone, in km/h or mph. */
const ZONE_BOUNDS: Record<Units, number[]> = {
  km: [0, 10, 15, 20, 25, 30, 45],
  mi: [0, 5, 10, 15, 20, 25, 30],
};

interface SpeedZone {
  /** Inclusive, in km/h or mph. */
  minSpeed: number;
  /** Exclusive. Null for the highest zone. */
  maxSpeed: number | null;
  seconds: number;
}

/** Divides the moving time among the zones, up to the highest zone that the ride reached. */
export function computeSpeedZones(
  sections: readonly TrackSection[],
  topSpeedKmh: number,
  units: Units,
): SpeedZone[] {
  const segments = sections
    .flatMap((section) => listTrackSegments(section, topSpeedKmh))
    .map(({ speedKmh, movingSeconds }) => ({
      speed: roundToDecimals(convertSpeed(speedKmh, units), 1),
      movingSeconds,
    }));
  // Rounding cumulative times makes the zones add up to the moving time.
  const sumSecondsBelow = (maxSpeed: number) =>
    Math.round(
      segments.reduce((sum, { speed, movingSeconds }) => (speed < maxSpeed ? sum + movingSeconds : sum), 0),
    );

  const totalSeconds = sumSecondsBelow(Infinity);
  return ZONE_BOUNDS[units].flatMap((minSpeed, index, bounds) => {
    const slowerSeconds = sumSecondsBelow(minSpeed);
    if (slowerSeconds === totalSeconds) return [];
    const maxSpeed = bounds[index + 1] ?? null;
    return { minSpeed, maxSpeed, seconds: sumSecondsBelow(maxSpeed ?? Infinity) - slowerSeconds };
  });
}
