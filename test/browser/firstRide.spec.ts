import { expect, test, type Page } from "@playwright/test";
import {
  clickButton,
  createUniqueHandle,
  getVisibleText,
  setOnline,
  signInAs,
  simulateRiding,
} from "./support/preview";
import { finishRide, startRide } from "./support/rideControls";

async function requestSignInMail(page: Page, email: string) {
  await page.goto("/");
  await page.getByLabel("Email", { exact: true }).fill(email);
  await clickButton(page, "Email me a sign-in link");
  await getVisibleText(page, "Check your mail").waitFor();
  const { body: mails } = await page.evaluate(() =>
    kickwattDev.services.http.sendRequest({ method: "GET", path: "/dev/mails" }),
  );
  return mails.find((mail) => mail.to === email);
}

test("a newcomer signs up, adds a scooter, rides and sees Verified", async ({ page }) => {
  const handle = createUniqueHandle();
  const { code } = await requestSignInMail(page, `${handle}@example.com`);
  await page.getByLabel("6-digit code").fill(code);

  await page.getByLabel("Handle").fill(handle);
  await page.getByLabel("City").fill("munchen");
  await clickButton(page, /^Munich/);
  await clickButton(page, "Continue");

  await page.getByLabel("Search brand or model").fill("XIAOMI pro2");
  await clickButton(page, /^Mi Electric Scooter Pro 2/);
  await page.getByLabel("Odometer start").fill("12,5");
  await clickButton(page, "Add scooter");

  await startRide(page);
  await simulateRiding(page, { speedKmh: 20, seconds: 90 });
  await finishRide(page);

  await expect(getVisibleText(page, "Verified")).toBeVisible();
});

test("the mail's link signs the rider in", async ({ page }) => {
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
