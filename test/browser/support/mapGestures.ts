import type { Locator } from "@playwright/test";

const START_OFFSET_PX = 150;
const STEP_COUNT = 20;

/** Pinches around the centre of map until the fingers' distance has changed by scale. Playwright has no multi-touch API. */
export async function pinchMap(map: Locator, scale: number) {
  const { x, y, width, height } = await map.boundingBox();
  const session = await map.page().context().newCDPSession(map.page());
  const createTouchPoints = (offsetPx: number) =>
    [-offsetPx, offsetPx].map((deltaX, id) => ({ id, x: x + width / 2 + deltaX, y: y + height / 2 }));

  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: createTouchPoints(START_OFFSET_PX),
  });
  for (let stepIndex = 1; stepIndex <= STEP_COUNT; stepIndex++) {
    const offsetPx = START_OFFSET_PX * scale ** (stepIndex / STEP_COUNT);
    await session.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: createTouchPoints(offsetPx),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
