import fc from "fast-check";
import { expect, test } from "vitest";
import { compressPoints, decompressPoints } from "./pointCodec";

/** JSON has no negative zero, so no request holds one. */
const numberArbitrary = fc.double({ min: -1e6, max: 1e6, noNaN: true }).map((value) => value + 0);
const readingArbitrary = fc.option(numberArbitrary);
const pointArbitrary = fc.record({
  t: fc.integer({ min: 0, max: 8.64e15 }),
  lat: numberArbitrary,
  lon: numberArbitrary,
  alt: readingArbitrary,
  accuracyM: readingArbitrary,
  speedMs: readingArbitrary,
  accelMag: readingArbitrary,
});

test("restores any points exactly", async () => {
  const property = fc.asyncProperty(fc.array(pointArbitrary), async (points) => {
    expect(decompressPoints(await compressPoints(points))).toEqual(points);
  });

  await fc.assert(property, { seed: 1 });
});
