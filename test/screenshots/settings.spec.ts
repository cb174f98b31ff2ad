import { TEST_LOGIN_PASSWORD } from "@kickwatt/dev/demo/testLogins";
import { test } from "@playwright/test";
import { changeEntitlement } from "../browser/support/changeEntitlement";
import {
  clickButton,
  createUniqueHandle,
  getVisibleText,
  openRoute,
  signInAs,
} from "../browser/support/preview";
import { startRide } from "../browser/support/rideControls";
import { captureScreen } from "./captureScreen";

test("settings", async ({ page }) => {
  await signInAs(page, "alex");
  await openRoute(page, "/settings");
  await getVisibleText(page, "Manage subscription").waitFor();
  await captureScreen(page, "settings");

  await clickButton(page, /^Handle and city/);
  await captureScreen(page, "settings-profile");
});

test("settings of a free rider", async ({ page }) => {
  await signInAs(page, "sam");
  await openRoute(page, "/settings");
  await page.getByRole("heading", { name: "Display" }).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, "settings-free");

  await getVisibleText(page, /^Kickwatt \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-end");

  await clickButton(page, /^Sign out/);
  await captureScreen(page, "settings-sign-out");
});

for (const permission of ["undetermined", "denied"]) {
  test(`notifications ${permission}`, async ({ page }) => {
    await signInAs(page, "alex");
    await page.evaluate((permission) => kickwattDev.fakes.push.store.setState({ permission }), permission);
    await openRoute(page, "/settings/notifications");
    await getVisibleText(page, "End of the Pro trial").waitFor();
    await captureScreen(page, `settings-notifications-${permission}`);
  });
}

test("password change", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await openRoute(page, "/password");
  await page.getByLabel("New password").fill("first password");
  await captureScreen(page, "password-set");

  await clickButton(page, "Save password");
  await getVisibleText(page, "Password saved").waitFor();
  await captureScreen(page, "password-saved");

  await clickButton(page, "Done");
  await openRoute(page, "/password");
  await page.getByLabel("Current password", { exact: true }).fill("wrong password");
  await page.getByLabel("New password").fill("second password");
  await clickButton(page, "Save password");
  await getVisibleText(page, "That isn't your current password.").waitFor();
  await captureScreen(page, "password-change");
});

test("forgotten password", async ({ page }) => {
  await page.goto("/");
  await clickButton(page, "Use a password");
  await page.getByLabel("Email", { exact: true }).fill("alex@kickwatt.example");
  await page.getByLabel("Password", { exact: true }).fill(TEST_LOGIN_PASSWORD);
  await clickButton(page, "Sign in");
  await page.getByRole("tablist").waitFor();
  await openRoute(page, "/password");
  await clickButton(page, "I forgot my current password");
  await page.getByLabel("New password").fill("second password");
  await clickButton(page, "Save password");
  await page.getByLabel("6-digit code").fill("4821");
  await captureScreen(page, "password-code");
});

test("account deletion", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await changeEntitlement(page, "active");
  await openRoute(page, "/settings/delete-account");
  await getVisibleText(page, /doesn't cancel your Pro subscription/).waitFor();
  await captureScreen(page, "delete-account");

  await page.evaluate(() => kickwattDev.services.session.deleteAccount());
  await captureScreen(page, "delete-account-done");
});

test("sign-out and deletion during a ride", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await startRide(page);
  await openRoute(page, "/settings");
  await clickButton(page, /^Sign out/);
  await captureScreen(page, "settings-sign-out-riding");

  await clickButton(page, "Cancel");
  await clickButton(page, "Delete account");
  await captureScreen(page, "delete-account-riding");
});

test("legal pages, signed out", async ({ page }) => {
  await page.goto("/");
  for (const name of ["Terms", "Privacy", "Credits"]) {
    await page.getByRole("link", { name }).click();
    await captureScreen(page, `legal-${name.toLowerCase()}`);
    await clickButton(page, "Back");
  }

  await page.getByRole("link", { name: "Privacy" }).click();
  await getVisibleText(page, "Example Mobility GmbH").waitFor();
  await getVisibleText(page, /^Last updated/).scrollIntoViewIfNeeded();
  await captureScreen(page, "legal-operator");
});
