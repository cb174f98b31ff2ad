import { expect, test } from "vitest";
import { selectDirectionEndpoints } from "./directionEndpoints";

const START = { lat: 52.5, lon: 13.4 };
const FARTHEST = { lat: 52.53, lon: 13.4 };

test("leads from the start to the end of a one-way route", () => {
  const end = { lat: 52.52, lon: 13.41 };

  expect(selectDirectionEndpoints([START, FARTHEST, end])).toEqual({ origin: START, destination: end });
});

test("leads to the farthest point of a round trip", () => {
  expect(selectDirectionEndpoints([START, FARTHEST, START])).toEqual({
    origin: START,
    destination: FARTHEST,
  });
});

test("recognises a round trip whose trimmed ends are 400 m apart", () => {
  expect(selectDirectionEndpoints([START, FARTHEST, { lat: 52.5, lon: 13.406 }])?.destination).toEqual(
    FARTHEST,
  );
});

test("returns null for a route that stays at one point", () => {
  expect(selectDirectionEndpoints([START, START])).toBeNull();
});
