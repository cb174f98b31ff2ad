import type { Locator } from "@playwright/test";

/** Presses the centre of element and moves the pointer sideways by deltaX, without releasing it. */
export async function startDrag(element: Locator, deltaX: number) {
  const { x, y, width, height } = await element.boundingBox();
  const { mouse } = element.page();
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2, { steps: 20 });
}
