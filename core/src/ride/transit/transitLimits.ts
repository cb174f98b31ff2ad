const OVERSPEED_FACTOR = 1.5;
const MIN_OVERSPEED_MARGIN_KMH = 15;
const RIDING_FACTOR = 1.2;
/** A dip in the road or a receiver's error takes a scooter past a limit by up to this factor. */
export const LIMIT_TOLERANCE_FACTOR = 1.1;

export interface TransitLimits {
  /** A speed that is held above this is a vehicle's. */
  overspeedKmh: number;
  /** The scooter can reach any speed up to this. */
  ridingKmh: number;
  maxSpeedKmh: number;
}

/** 40 and 30 km/h for a maxSpeedKmh of 25. */
export function getTransitLimits(maxSpeedKmh: number): TransitLimits {
  return {
    overspeedKmh: Math.max(maxSpeedKmh * OVERSPEED_FACTOR, maxSpeedKmh + MIN_OVERSPEED_MARGIN_KMH),
    ridingKmh: maxSpeedKmh * RIDING_FACTOR,
    maxSpeedKmh,
  };
}
