import { expect, test } from "vitest";
import { createStraightTrack, displacePoints } from "../testing/syntheticTrack";
import { OutlierFilter } from "./OutlierFilter";

/** Returns the indexes that pass, for a track whose fixes are displaced east by offsetsM. */
function filterTrack(offsetsM: number[], speedKmh = 18): number[] {
  const points = displacePoints(
    createStraightTrack([{ seconds: offsetsM.length - 1, speedKmh }]),
    (index) => offsetsM[index],
  );
  const emittedIndexes: number[] = [];
  const filter = new OutlierFilter((point) => emittedIndexes.push(points.indexOf(point)));
  for (const point of points) filter.addPoint(point);
  filter.flushCandidate();
  return emittedIndexes;
}

test("keeps a straight track whose legs exceed 30 m", () => {
  expect(filterTrack([0, 0, 0, 0], 115)).toEqual([0, 1, 2, 3]);
});

test("drops a stale first fix", () => {
  expect(filterTrack([28_000, 0, 0, 0])).toEqual([1, 2, 3]);
});

test("drops an isolated fix", () => {
  expect(filterTrack([0, 0, 31, 0])).toEqual([0, 1, 3]);
});

test("keeps a displaced fix whose legs are under 30 m", () => {
  expect(filterTrack([0, 0, 29, 0])).toEqual([0, 1, 2, 3]);
});

test("keeps a jump after which the track continues", () => {
  expect(filterTrack([0, 0, 100, 100])).toEqual([0, 1, 2, 3]);
});
