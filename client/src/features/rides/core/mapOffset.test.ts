import { expect, test } from "vitest";
import { computeMapOffset } from "./mapOffset";

const VIEWPORT = { top: 100, bottom: 800 };

test.each([
  ["leaves a visible map", 120, 600, 120],
  ["moves a hidden map to the top of the viewport", -400, 600, 100],
  ["moves a hidden map below a chart at the top", -400, 150, 306],
])("%s", (_name, mapTop, chartTop, expectedMapTop) => {
  const offset = computeMapOffset(
    { top: mapTop, bottom: mapTop + 250 },
    { top: chartTop, bottom: chartTop + 100 },
    VIEWPORT,
  );

  expect(mapTop + offset).toBe(expectedMapTop);
});
