import { expect, test } from "vitest";
import { FixSequencer } from "./FixSequencer";

test.each([
  { intervalMs: 899, expected: "skip" },
  { intervalMs: 900, expected: "continue" },
  { intervalMs: 900_000, expected: "continue" },
  { intervalMs: 900_001, expected: "afterGap" },
])("classifies a fix after $intervalMs ms as $expected", ({ intervalMs, expected }) => {
  const sequencer = new FixSequencer();
  sequencer.classifyFix(0);
  expect(sequencer.classifyFix(intervalMs)).toBe(expected);
});

test("uses every second fix at 2 Hz", () => {
  const sequencer = new FixSequencer();
  expect([0, 500, 1000, 1500].map((timeMs) => sequencer.classifyFix(timeMs))).toEqual([
    "afterGap",
    "skip",
    "continue",
    "skip",
  ]);
});

test("restarts at the first fix after a manual pause", () => {
  const sequencer = new FixSequencer();
  sequencer.addManualPause(1500);
  expect([0, 1000, 2000, 3000].map((timeMs) => sequencer.classifyFix(timeMs))).toEqual([
    "afterGap",
    "continue",
    "afterPause",
    "continue",
  ]);
});
