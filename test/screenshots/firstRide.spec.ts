import { test } from "@playwright/test";
import { clickButton, createUniqueHandle, getVisibleText, signInAs } from "../browser/support/preview";
import { captureScreen } from "./captureScreen";

test("sign-in", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("heading", { name: "Kickwatt" }).waitFor();
  await captureScreen(page, "sign-in");

  await clickButton(page, "Use a password");
  await page.getByLabel("Email", { exact: true }).fill(`${createUniqueHandle()}@example.com`);
  await page.getByLabel("Password", { exact: true }).fill("wrong password");
  await clickButton(page, "Sign in");
  await getVisibleText(page, /don't match/).waitFor();
  await captureScreen(page, "sign-in-password");

  await clickButton(page, /Forgot password/);
  await getVisibleText(page, "Check your mail").waitFor();
  await page.getByLabel("6-digit code").fill("4821");
  await captureScreen(page, "check-mail");
});

test("onboarding and garage setup", async ({ page }) => {
  await signInAs(page, null);
  await page.getByLabel("Handle").fill(createUniqueHandle("robin"));
  await page.getByLabel("City").fill("mun");
  await getVisibleText(page, "Munich").waitFor();
  await captureScreen(page, "onboarding");

  await clickButton(page, /^Munich/);
  await clickButton(page, "Continue");
  await page.getByLabel("Search brand or model").fill("ninebot g30");
  await getVisibleText(page, "3 models").waitFor();
  await captureScreen(page, "garage-setup-search");

  await clickButton(page, /^Max G30,/);
  await captureScreen(page, "garage-setup-details");

  await clickButton(page, "Close");
  await getVisibleText(page, "Your garage is empty").waitFor();
  await captureScreen(page, "home-empty");
});

for (const access of ["undetermined", "denied", "approximate", "servicesOff"]) {
  test(`location access ${access}`, async ({ page }) => {
    await signInAs(page, "alex");
    await page.evaluate((access) => kickwattDev.fakes.location.store.setState({ access }), access);
    await clickButton(page, "Start ride");
    await getVisibleText(page, "Only while you ride").waitFor();
    await captureScreen(page, `location-${access}`);
  });
}
