import { expect, test } from "vitest";
import { DEFAULT_RIDE_TILES, moveTile, replaceTile } from "./rideTiles";

test("moveTile shifts the tiles in between", () => {
  expect(moveTile(DEFAULT_RIDE_TILES, "distance", 2)).toEqual([
    "elapsedTime",
    "averageSpeed",
    "distance",
    "topSpeed",
  ]);
});

test.each([
  { kind: "distance", targetIndex: -1 },
  { kind: "topSpeed", targetIndex: 4 },
] as const)("moveTile clamps targetIndex $targetIndex", ({ kind, targetIndex }) => {
  expect(moveTile(DEFAULT_RIDE_TILES, kind, targetIndex)).toEqual(DEFAULT_RIDE_TILES);
});

test("replaceTile keeps the position", () => {
  expect(replaceTile(DEFAULT_RIDE_TILES, "elapsedTime", "clock")).toEqual([
    "distance",
    "clock",
    "averageSpeed",
    "topSpeed",
  ]);
});
