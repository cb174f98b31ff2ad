import { HOUR_MS } from "@kickwatt/core/units/conversions";
import { expect, test, type Page } from "@playwright/test";
import { createBusTripRecording } from "../support/createBusTripRecording";
import { clickButton, getVisibleText, setOnline } from "./support/preview";
import { startDrag } from "./support/startDrag";
import { openReport, signInAsNewRider } from "./support/storeRide";

/** Drags the end of the ride into the bus, which leaves the first 1.5 km. */
async function startCroppingSecondLeg(page: Page) {
  await signInAsNewRider(page);
  await openReport(page, createBusTripRecording(Date.now() - HOUR_MS));
  await clickButton(page, "Edit");
  await startDrag(page.getByRole("slider", { name: "End of the ride" }), -140);
}

test("the distance follows a handle before it is released", async ({ page }) => {
  await startCroppingSecondLeg(page);

  await expect(page.getByRole("button", { name: "Save 1.5 km" })).toBeVisible();
});

test("the server measures a crop that was saved offline", async ({ page }) => {
  await startCroppingSecondLeg(page);
  await page.mouse.up();
  await setOnline(page, false);
  await clickButton(page, "Save 1.5 km");
  await clickButton(page, "Change ride");
  await getVisibleText(page, "Pending").waitFor();

  const [response] = await Promise.all([
    page.waitForResponse((response) => response.request().method() === "PATCH"),
    setOnline(page, true),
  ]);

  expect(await response.json()).toMatchObject({ status: "verified", distanceM: expect.closeTo(1500, -1) });
  await expect(getVisibleText(page, "Verified")).toBeVisible();
});

test("dragging along the elevation chart moves a marker north on the map", async ({ page }) => {
  await signInAsNewRider(page);
  await openReport(page, createBusTripRecording(Date.now() - HOUR_MS));
  const chart = page.getByRole("img", { name: /^Elevation relative/ });
  const cursorMarker = page.getByRole("img", { name: "Map of the route" }).locator("circle").nth(2);
  await chart.scrollIntoViewIfNeeded();
  await startDrag(chart, -100);
  const earlyY = Number(await cursorMarker.getAttribute("cy"));
  await page.mouse.up();

  await startDrag(chart, 100);

  await expect(cursorMarker).toBeInViewport();
  expect(Number(await cursorMarker.getAttribute("cy"))).toBeLessThan(earlyY - 100);
});
