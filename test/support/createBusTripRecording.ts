import type { RideRecording } from "@kickwatt/core/ride/verifyRide";
import { createRecording, createStraightTrack } from "@kickwatt/core/testing/syntheticTrack";

/** 1.5 km on the scooter, a wait, 5 min on a bus, a wait and 1 km on the scooter. The bus is excluded as transit. */
export function createBusTripRecording(startedAtMs: number, busSpeedKmh = 60): RideRecording {
  const wait = { seconds: 120, speedKmh: 0 };
  const ramp = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9].map((fraction) => ({
    seconds: 1,
    speedKmh: busSpeedKmh * fraction,
  }));
  const bus = [...ramp, { seconds: 291, speedKmh: busSpeedKmh }, ...ramp.toReversed()];
  const legs = [{ seconds: 300, speedKmh: 18 }, wait, ...bus, wait, { seconds: 200, speedKmh: 18 }];
  return {
    ...createRecording(createStraightTrack(legs, { startedAtMs })),
    excludedRanges: [
      { startedAtMs: startedAtMs + 420_000, endedAtMs: startedAtMs + 730_000, reason: "transit" },
    ],
  };
}
