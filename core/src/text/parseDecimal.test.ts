import { expect, test } from "vitest";
import { parseDecimal } from "./parseDecimal";

test.each([
  ["12,5", 12.5],
  ["12.5", 12.5],
  [" 12 ", 12],
  ["12,", 12],
  ["12, 50", 12.5],
  ["1 200,5", 1200.5],
  [",5", 0.5],
  ["0.125", 0.125],
  ["1 200", 1200],
  ["1'200", 1200],
  ["1,200", 1200],
  ["1.200", 1200],
  ["1.200,5", 1200.5],
  ["1,200.50", 1200.5],
  ["1,234,567", 1_234_567],
])("parses %j as %d", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(["", ".", "abc", "-5", "1e3", "12 km", "1,2,3", "1.200.5", "12 50", "12'5", "1 2000"])(
  "returns null for %j",
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);
