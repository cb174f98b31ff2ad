import { TEST_LOGIN_HANDLES } from "@kickwatt/dev/demo/testLogins";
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

test("a rider rides, stops, resumes and finishes", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await startRide(page);
  await simulateRiding(page, { speedKmh: 20, seconds: 60 });
  await expect(page.getByLabel("Speed: 20 km/h", { exact: true })).toBeVisible();

  await simulateRiding(page, { speedKmh: 0, seconds: 10 });
  await expect(getVisibleText(page, "Auto-paused")).toBeVisible();

  await simulateRiding(page, { speedKmh: 20, seconds: 6 });
  await expect(getVisibleText(page, "Recording")).toBeVisible();

  await finishRide(page);
  await expect(getVisibleText(page, "Verified")).toBeVisible();
});

test("holding the button for over a second releases the touch lock", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await startRide(page);
  await clickButton(page, "Lock the screen");

  await page.getByRole("button", { name: "Hold to unlock" }).hover();
  await page.mouse.down();

  await expect(page.getByRole("button", { name: "Finish" })).toBeVisible();
});

test("a Pro rider drags a tile to another position", async ({ page }) => {
  await signInAs(page, TEST_LOGIN_HANDLES.pro);
  await openRoute(page, "/ride-layout");
  await page.getByRole("radio", { name: /^Top speed/ }).hover();
  const target = await page.getByRole("radio", { name: /^Distance/ }).boundingBox();

  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole("radio", { name: "Top speed, position 1 of 4" })).toBeVisible();
});
