import fc from "fast-check";
import type { RidePoint } from "../schemas/ride";
import { createStraightTrack, displacePoints } from "./syntheticTrack";

const RECEIVER_FAULTS: Partial<RidePoint>[] = [
  { speedMs: null },
  { speedMs: 0 },
  { speedMs: 30 },
  { accuracyM: 45 },
  { alt: null },
  { alt: 70 },
  { accelMag: 9.81 },
];

const legArbitrary = fc.record({
  seconds: fc.oneof(
    { weight: 3, arbitrary: fc.integer({ min: 1, max: 40 }) },
    { weight: 1, arbitrary: fc.constantFrom(100, 250) },
  ),
  speedKmh: fc.constantFrom(0, 0, 2.9, 3.1, 4.9, 5.1, 20, 20, 33, 45, 200),
  overrides: fc.oneof(fc.constant({}), fc.constantFrom(...RECEIVER_FAULTS)),
  isGap: fc.constantFrom(false, false, false, true),
});

const positionErrorArbitrary = fc.record({ index: fc.nat(200), errorM: fc.constantFrom(3, 40, 500) });

/** Tracks for property tests: stops, speeds at the thresholds, transit, gaps, receiver faults and displaced fixes. */
export const trackArbitrary: fc.Arbitrary<RidePoint[]> = fc
  .tuple(fc.array(legArbitrary, { minLength: 1, maxLength: 12 }), fc.array(positionErrorArbitrary))
  .map(([legs, positionErrors]) =>
    displacePoints(
      createStraightTrack(legs),
      (index) => positionErrors.find((error) => error.index === index)?.errorM ?? 0,
    ),
  );
