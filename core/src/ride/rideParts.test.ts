import { expect, test } from "vitest";
import { BUS_LEGS, createExcludedRange, createStop, RIDE_LEG } from "../testing/mixedTrip";
import {
  createRecording,
  createStraightTrack,
  TRACK_START_MS,
  type TrackLeg,
} from "../testing/syntheticTrack";
import { listRideParts } from "./rideParts";
import type { TimeRange } from "./types";
import { analyzeRecording } from "./verifyRide";

const BUS_TRIP = [RIDE_LEG, createStop(180), ...BUS_LEGS, createStop(120), RIDE_LEG];
const BUS_RANGE = createExcludedRange(480, 1050, "transit");

function listParts(legs: TrackLeg[], ...transitRanges: TimeRange[]) {
  return listRideParts(analyzeRecording(createRecording(createStraightTrack(legs))), transitRanges);
}

function getBoundsSeconds({ startedAtMs, endedAtMs }: TimeRange): number[] {
  return [startedAtMs, endedAtMs].map((timeMs) => (timeMs - TRACK_START_MS) / 1000);
}

test("measures the rides and the bus of a mixed trip", () => {
  expect(listParts(BUS_TRIP, BUS_RANGE)).toMatchObject([
    { kind: "ride", distanceM: expect.closeTo(1667, 0), topSpeedKmh: 20 },
    { kind: "transit", distanceM: expect.closeTo(6111, -2), topSpeedKmh: 55 },
    { kind: "ride", distanceM: expect.closeTo(1667, 0), topSpeedKmh: 20 },
  ]);
});

test("gives the waits to the rides next to them", () => {
  expect(listParts(BUS_TRIP, BUS_RANGE).flatMap(getBoundsSeconds)).toEqual([0, 480, 480, 1050, 1050, 1470]);
});

test("leaves the waits out of a part's movement", () => {
  const boundsSeconds = listParts(BUS_TRIP, BUS_RANGE).flatMap((part) => getBoundsSeconds(part.movement));
  expect(boundsSeconds).toEqual([0, 300, 481, 1049, 1170, 1470]);
});

test.each([
  { stopSeconds: 89, expectedCount: 1 },
  { stopSeconds: 90, expectedCount: 2 },
])("a stop of $stopSeconds s gives $expectedCount parts", ({ stopSeconds, expectedCount }) => {
  expect(listParts([RIDE_LEG, createStop(stopSeconds), RIDE_LEG])).toHaveLength(expectedCount);
});

test("a walk that counts is a part of its own", () => {
  expect(listParts([RIDE_LEG, { seconds: 300, speedKmh: 6 }])).toMatchObject([
    { kind: "ride" },
    { kind: "walk", distanceM: expect.closeTo(500) },
  ]);
});

test("a ride that a transit range includes after a quick change is a part of its own", () => {
  const legs = [{ ...RIDE_LEG, seconds: 180 }, createStop(20), ...BUS_LEGS];
  expect(listParts(legs, createExcludedRange(0, 770, "transit"))).toMatchObject([
    { distanceM: 1000, topSpeedKmh: 20 },
    { topSpeedKmh: 55 },
  ]);
});
