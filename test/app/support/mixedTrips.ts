import type { TrackLeg } from "@kickwatt/core/testing/syntheticTrack";

/** 595 m at the start of a ride, and 600 m after a stop. */
export const SCOOTER_LEG = { seconds: 120, speedKmh: 18 };
export const WAIT = { seconds: 100, speedKmh: 0 };
/** 300 m, fast enough to end an auto-pause. */
export const WALK = { seconds: 180, speedKmh: 6 };

const RAMP = [18, 36].map((speedKmh) => ({ seconds: 1, speedKmh }));

/** Speeds up to 54 km/h, 15 m/s, and holds that for seconds. */
export function createDeparture(seconds: number): TrackLeg[] {
  return [...RAMP, { seconds, speedKmh: 54 }];
}

/** 930 m from a standstill to a 20 s halt. */
export const BUS_LEG = [...createDeparture(60), ...RAMP.toReversed(), { seconds: 20, speedKmh: 0 }];
