import { expect, test } from "@playwright/test";
import {
  clickButton,
  createUniqueHandle,
  getVisibleText,
  openRoute,
  signInAs,
  simulateRiding,
} from "./support/preview";
import { finishRide, startRide } from "./support/rideControls";

test("a ride of over 10 km earns a badge, which is celebrated and listed in Activity", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await startRide(page);
  await simulateRiding(page, { speedKmh: 36, seconds: 1060 });
  await finishRide(page);

  await expect(getVisibleText(page, "You've covered 10 km in a single ride.")).toBeVisible();
  await clickButton(page, "Nice!");
  await openRoute(page, "/activity");

  await expect(page.getByRole("button", { name: /^You earned Long haul · Bronze/ })).toBeVisible();
});
