import { expect, test } from "vitest";
import { encodePolyline, simplifyPath } from "./paths";

test("encodes latitude first, at precision 5", () => {
  expect(encodePolyline([{ lat: 38.5, lon: -120.2 }])).toBe("_p~iF~ps|U");
});

test.each([
  { toleranceM: 5, expectedLength: 3 },
  { toleranceM: 20, expectedLength: 2 },
])("simplifies an 11 m bend to $expectedLength points at $toleranceM m", ({ toleranceM, expectedLength }) => {
  const path = [
    { lat: 0, lon: 0 },
    { lat: 0.0001, lon: 0.01 },
    { lat: 0, lon: 0.02 },
  ];
  expect(simplifyPath(path, toleranceM)).toHaveLength(expectedLength);
});
