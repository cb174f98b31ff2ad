import fc from "fast-check";
import { expect, test } from "vitest";
import { SlidingMedian } from "./SlidingMedian";

test("equals the median of the sorted last values", () => {
  const property = fc.property(
    fc.array(fc.nat(9), { maxLength: 30, size: "max" }),
    fc.integer({ min: 1, max: 6 }),
    (values, maxCount) => {
      const expectedMedians = values.map((_, index) => {
        const sortedValues = values
          .slice(0, index + 1)
          .slice(-maxCount)
          .sort((a, b) => a - b);
        return sortedValues[Math.floor(sortedValues.length / 2)];
      });
      const median = new SlidingMedian(maxCount);
      expect(values.map((value) => median.addValue(value))).toEqual(expectedMedians);
    },
  );
  fc.assert(property, { seed: 5 });
});
