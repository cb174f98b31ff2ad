import { SCENARIOS } from "@kickwatt/dev/simulator/scenarios";
import { expect, test } from "@playwright/test";
import { clickButton, createUniqueHandle, getVisibleText, signInAs, simulateRiding } from "./support/preview";
import { startRide } from "./support/rideControls";

test.beforeEach(async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await startRide(page);
});

test("a trip by scooter, bus and scooter is verified without the bus", async ({ page }) => {
  await page.evaluate((steps) => kickwattDev.simulator.playScenario(steps), SCENARIOS["Whole bus trip"]);

  await clickButton(page, "Finish");
  await expect(getVisibleText(page, /^(4\.[89]|5\.0) km left out$/)).toBeVisible();
  await clickButton(page, "Save ride");

  await expect(getVisibleText(page, "Verified")).toBeVisible();
  await expect(getVisibleText(page, /^3\.[34] km$/).first()).toBeVisible();
});

test("a rider on a fast scooter answers the transit notice and raises its speed", async ({ page }) => {
  await simulateRiding(page, { speedKmh: 58, seconds: 40 });

  await clickButton(page, "I'm riding");
  await clickButton(page, "Raise to 60 km/h");
  await expect(getVisibleText(page, "This part counts")).toBeHidden();
  await simulateRiding(page, { speedKmh: 0, seconds: 120 });
  await simulateRiding(page, { speedKmh: 58, seconds: 40 });

  await expect(page.getByLabel(/^Distance: 1\.\d\d km$/)).toBeVisible();
  await expect(getVisibleText(page, "On a bus, train or in a car?")).toBeHidden();
});
