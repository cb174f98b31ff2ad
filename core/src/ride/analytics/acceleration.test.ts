import { expect, test } from "vitest";
import { createRecording, createStraightTrack, type TrackLeg } from "../../testing/syntheticTrack";
import { verifyRide } from "../verifyRide";
import { analyzeAcceleration } from "./acceleration";

function analyzeLegs(legs: TrackLeg[]) {
  const recording = createRecording(createStraightTrack(legs));
  return analyzeAcceleration(recording, verifyRide(recording).metrics.topSpeedKmh);
}

/** One second at each speed. */
function createRamp(...speedsKmh: number[]): TrackLeg[] {
  return speedsKmh.map((speedKmh) => ({ seconds: 1, speedKmh }));
}

const STANDSTILL = { seconds: 10, speedKmh: 0 };
/** 1.5 m/s² up to 6 m/s. */
const DEPARTURE = [STANDSTILL, ...createRamp(5.4, 10.8, 16.2), { seconds: 30, speedKmh: 21.6 }];
/** 3 m/s² from 6 m/s. */
const HARD_STOP = [...createRamp(10.8), STANDSTILL];
/** 2 m/s² from 6 m/s. */
const NORMAL_STOP = [...createRamp(14.4, 7.2), STANDSTILL];

test("measures the strongest acceleration", () => {
  expect(analyzeLegs(DEPARTURE)?.maxAccelerationMps2).toBe(1.5);
});

test("measures braking into the standstill that ends the ride", () => {
  expect(analyzeLegs([...DEPARTURE, ...HARD_STOP])?.maxBrakingMps2).toBe(3);
});

test("counts the stops at 3 m/s² and not the one at 2 m/s²", () => {
  const legs = [DEPARTURE, HARD_STOP, DEPARTURE, NORMAL_STOP, DEPARTURE, HARD_STOP].flat();

  expect(analyzeLegs(legs)?.hardStopCount).toBe(2);
});

test("counts hard braking that lasts 3 s as one stop", () => {
  const legs = [{ seconds: 30, speedKmh: 32.4 }, ...createRamp(21.6, 10.8), STANDSTILL];

  expect(analyzeLegs(legs)?.hardStopCount).toBe(1);
});

test.each([
  ["a spike to 100 km/h", 1, 27.8],
  ["a single false zero", 1, 0],
  ["10 s of false zeros", 10, 0],
])("ignores %s in the receiver's speed", (_description, seconds, speedMs) => {
  const steadyLeg = { seconds: 30, speedKmh: 20 };
  const legs = [steadyLeg, { seconds, speedKmh: 20, overrides: { speedMs } }, steadyLeg];

  expect(analyzeLegs(legs)).toMatchObject({ maxAccelerationMps2: 0, maxBrakingMps2: 0, hardStopCount: 0 });
});

test("measures nothing across a gap", () => {
  const legs = [
    { seconds: 30, speedKmh: 10 },
    { seconds: 6, speedKmh: 25, isGap: true },
    { seconds: 30, speedKmh: 25 },
  ];

  expect(analyzeLegs(legs)?.maxAccelerationMps2).toBe(0);
});

test("returns null without receiver speed", () => {
  expect(analyzeLegs([{ seconds: 60, speedKmh: 20, overrides: { speedMs: null } }])).toBeNull();
});
