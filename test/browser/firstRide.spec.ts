import { expect, test } from "@playwright/test";
import { createUniqueHandle, getVisibleText, setOnline, signInAs, simulateRiding } from "./support/preview";
import { finishRide, startRide } from "./support/rideControls";
import { requestSignInMail, signUp } from "./support/signUp";

test("a newcomer signs up, adds a scooter, rides and sees Verified", async ({ page }) => {
  await page.goto("/");
  await signUp(page, createUniqueHandle());

  await startRide(page);
  await simulateRiding(page, { speedKmh: 20, seconds: 90 });
  await finishRide(page);

  await expect(getVisibleText(page, "Verified")).toBeVisible();
});

test("the mail's link signs the rider in", async ({ page }) => {
  await page.goto("/");
  const { token } = await requestSignInMail(page, `${createUniqueHandle()}@example.com`);

  await page.goto(`/link/sign-in?token=${token}`);

  await expect(page.getByRole("heading", { name: "Your profile" })).toBeVisible();
});

test("a ride finished offline is Pending, then Verified after the network returns", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await startRide(page);
  await setOnline(page, false);
  await simulateRiding(page, { speedKmh: 20, seconds: 185 });
  await finishRide(page);
  await expect(getVisibleText(page, "Pending")).toBeVisible();

  await setOnline(page, true);

  await expect(getVisibleText(page, "Verified")).toBeVisible();
});
