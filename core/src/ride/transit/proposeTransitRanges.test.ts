import { describe, expect, test } from "vitest";
import type { RidePoint } from "../../schemas/ride";
import { createStop, RIDE_LEG } from "../../testing/mixedTrip";
import {
  createRecording,
  createStraightTrack,
  displacePoints,
  TRACK_START_MS,
  type TrackLeg,
} from "../../testing/syntheticTrack";
import { analyzeRecording } from "../verifyRide";
import { proposeTransitRanges } from "./proposeTransitRanges";

/** 60 s, of which the first keeps the acceleration under 8 m/s². */
const BUS: TrackLeg[] = [
  { seconds: 1, speedKmh: 31 },
  { seconds: 59, speedKmh: 50 },
];
const UNDERGROUND: TrackLeg = { seconds: 120, speedKmh: 35, isGap: true, overrides: { speedMs: 0 } };

/** Returns each range as its bounds in seconds from the start. */
function proposeForPoints(points: RidePoint[], maxSpeedKmh = 25): number[][] {
  return proposeTransitRanges(analyzeRecording(createRecording(points)), { maxSpeedKmh }).map((range) =>
    [range.startedAtMs, range.endedAtMs].map((timeMs) => (timeMs - TRACK_START_MS) / 1000),
  );
}

const proposeForLegs = (...legs: TrackLeg[]) => proposeForPoints(createStraightTrack(legs));
const createSlowLeg = (seconds: number) => ({ ...RIDE_LEG, seconds });

describe("overspeed", () => {
  test.each([
    { maxSpeedKmh: 25, speedKmh: 39.5, expectedCount: 0 },
    { maxSpeedKmh: 25, speedKmh: 40.5, expectedCount: 1 },
    { maxSpeedKmh: 40, speedKmh: 59.5, expectedCount: 0 },
    { maxSpeedKmh: 40, speedKmh: 60.5, expectedCount: 1 },
  ])(
    "$speedKmh km/h on a $maxSpeedKmh km/h scooter gives $expectedCount ranges",
    ({ maxSpeedKmh, speedKmh, expectedCount }) => {
      expect(proposeForPoints(createStraightTrack([{ seconds: 60, speedKmh }]), maxSpeedKmh)).toHaveLength(
        expectedCount,
      );
    },
  );

  test("a receiver speed that the positions do not show is none", () => {
    expect(proposeForLegs(RIDE_LEG, { seconds: 60, speedKmh: 35, overrides: { speedMs: 45 / 3.6 } })).toEqual(
      [],
    );
  });

  test.each([
    { seconds: 12, speedKmh: 43, expectedCount: 0 },
    { seconds: 12, speedKmh: 45, expectedCount: 1 },
    { seconds: 30, speedKmh: 43, expectedCount: 1 },
  ])(
    "one burst of $seconds s at $speedKmh km/h gives $expectedCount ranges",
    ({ expectedCount, ...burst }) => {
      expect(proposeForLegs(RIDE_LEG, burst, RIDE_LEG)).toHaveLength(expectedCount);
    },
  );

  test("two bursts at 43 km/h around a stop give one range", () => {
    const burst = { seconds: 12, speedKmh: 43 };
    const stop = [createSlowLeg(1), createStop(20), createSlowLeg(1)];
    expect(proposeForLegs(RIDE_LEG, burst, ...stop, burst, RIDE_LEG)).toHaveLength(1);
  });

  test("a burst at 43 km/h is a range when no long stop separates it from a bus", () => {
    expect(proposeForLegs(...BUS, RIDE_LEG, { seconds: 12, speedKmh: 43 })).toHaveLength(2);
  });

  test("a position correction is none", () => {
    expect(
      proposeForPoints(displacePoints(createStraightTrack([RIDE_LEG]), (index) => (index > 100 ? 180 : 0))),
    ).toEqual([]);
  });

  test("a descent explains no speed above 70 km/h", () => {
    const points = createStraightTrack([{ seconds: 60, speedKmh: 72 }]).map((point, index) => ({
      ...point,
      alt: 500 - index,
    }));
    expect(proposeForPoints(points)).toEqual([[0, 60]]);
  });
});

describe("the ends of a range", () => {
  test("reach the long stops through slow traffic and short stops", () => {
    const traffic = [createSlowLeg(60), createStop(30), createSlowLeg(60)];
    expect(
      proposeForLegs(RIDE_LEG, createStop(90), ...traffic, ...BUS, ...traffic, createStop(90), RIDE_LEG),
    ).toEqual([[390, 750]]);
  });

  test("fall back to the nearest stops after 4 min of riding", () => {
    const ride = [createSlowLeg(150), createStop(30), createSlowLeg(150)];
    expect(proposeForLegs(...ride, createStop(10), ...BUS, createStop(10), ...ride)).toEqual([[340, 400]]);
  });

  test("fall back to the fast fixes when the recording ends without a stop", () => {
    expect(proposeForLegs(createSlowLeg(60), ...BUS, createSlowLeg(60))).toEqual([[60, 120]]);
  });

  test("reach the end of the recording after a stop and a short crawl", () => {
    expect(proposeForLegs(...BUS, createStop(20), createSlowLeg(40))).toEqual([[0, 120]]);
  });

  test("keep a last ride of 2 min after a short change", () => {
    expect(proposeForLegs(...BUS, createStop(20), createSlowLeg(120))).toEqual([[0, 60]]);
  });

  test("keep the rides of a 25 km/h scooter that does 32 km/h", () => {
    const ride = [createSlowLeg(1), { seconds: 299, speedKmh: 32 }];
    expect(proposeForLegs(...ride, createStop(20), ...BUS, createStop(20), ...ride)).toEqual([[320, 380]]);
  });

  test("keep a ride that reaches 31 km/h before a short change", () => {
    const ride = [
      RIDE_LEG,
      createStop(30),
      createSlowLeg(60),
      { seconds: 8, speedKmh: 31 },
      createSlowLeg(60),
    ];
    expect(proposeForLegs(...ride, createStop(20), ...BUS)).toEqual([[478, 538]]);
  });

  test("cover a jam with 30 s at 31 km/h", () => {
    const jam = [createSlowLeg(60), { seconds: 30, speedKmh: 31 }, createSlowLeg(60)];
    expect(proposeForLegs(RIDE_LEG, createStop(30), ...jam, createStop(20), ...BUS)).toEqual([[330, 560]]);
  });

  test("keep 3 min of riding between a long red light and a short change", () => {
    expect(proposeForLegs(RIDE_LEG, createStop(100), createSlowLeg(180), createStop(20), ...BUS)).toEqual([
      [600, 660],
    ]);
  });

  test("reach a wait of 2 min through 3 min of slow traffic", () => {
    expect(proposeForLegs(RIDE_LEG, createStop(120), createSlowLeg(180), createStop(20), ...BUS)).toEqual([
      [420, 680],
    ]);
  });

  test("do not cross a wait to join a burst in the ride before", () => {
    const ride = [RIDE_LEG, { seconds: 12, speedKmh: 43 }, createSlowLeg(108)];
    expect(proposeForLegs(...ride, createStop(180), ...BUS)).toEqual([[600, 660]]);
  });

  test("do not grow to a speed spike in the ride before", () => {
    const spike = { seconds: 1, speedKmh: 20, overrides: { speedMs: 38 / 3.6 } };
    expect(proposeForLegs(RIDE_LEG, spike, createSlowLeg(99), createStop(20), ...BUS)).toEqual([[420, 480]]);
  });

  test("span a long gap in slow traffic", () => {
    expect(proposeForLegs(...BUS, { ...RIDE_LEG, isGap: true }, createStop(90), RIDE_LEG)).toEqual([
      [0, 360],
    ]);
  });
});

describe("two vehicles", () => {
  test("share a range across a wait", () => {
    expect(proposeForLegs(...BUS, createStop(600), ...BUS)).toEqual([[0, 720]]);
  });

  test("have their own ranges around a ride", () => {
    expect(proposeForLegs(...BUS, createStop(20), RIDE_LEG, createStop(20), ...BUS)).toEqual([
      [0, 60],
      [400, 460],
    ]);
  });
});

describe("a gap of over 1 km", () => {
  test("is a range that does not grow", () => {
    expect(
      proposeForLegs(createStop(100), createSlowLeg(60), UNDERGROUND, createSlowLeg(60), createStop(100)),
    ).toEqual([[160, 280]]);
  });

  test("includes a few fast fixes where the train surfaces", () => {
    const surfacing = [
      { ...UNDERGROUND, overrides: { speedMs: 45 / 3.6 } },
      { seconds: 5, speedKmh: 45 },
    ];
    expect(proposeForLegs(RIDE_LEG, createStop(100), ...surfacing, createStop(100), RIDE_LEG)).toEqual([
      [400, 525],
    ]);
  });

  test("is none at the scooter's speed", () => {
    expect(proposeForLegs(RIDE_LEG, { ...UNDERGROUND, seconds: 300, speedKmh: 29 }, RIDE_LEG)).toEqual([]);
  });

  test("120 of them give 99 ranges, which leaves one for the trailing walk", () => {
    expect(
      proposeForLegs(
        ...Array(120)
          .fill([createSlowLeg(10), UNDERGROUND])
          .flat(),
      ),
    ).toHaveLength(99);
  });
});

describe("a lasting position jump", () => {
  const addJump = (legs: TrackLeg[]) =>
    displacePoints(createStraightTrack(legs), (index) => (index > 300 ? 500 : 0));

  test("gets a range in a trip with transit", () => {
    expect(proposeForPoints(addJump([...BUS, createStop(90), RIDE_LEG]))).toEqual([
      [0, 60],
      [300, 301],
    ]);
  });

  test("gets none in a ride without transit", () => {
    expect(proposeForPoints(addJump([RIDE_LEG, RIDE_LEG]))).toEqual([]);
  });
});
