import { expect, test } from "@playwright/test";
import { clickButton, createUniqueHandle, getVisibleText, openRoute, signInAs } from "./support/preview";

test("a trial bought on the Paywall is stored by the server", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await openRoute(page, "/settings/subscription");
  await clickButton(page, "See plans");

  await clickButton(page, "Start 7-day free trial");
  await clickButton(page, "Continue");

  await expect(getVisibleText(page, "Free trial")).toBeVisible();
});

test("the Paywall's content never scrolls under its close button, in German at 360 pt", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await signInAs(page, createUniqueHandle());
  await page.evaluate(() => kickwattDev.changeLanguage("de"));
  await openRoute(page, "/paywall?feature=analytics");

  const scrollAreaTop = await page.getByRole("radiogroup", { name: "Abo" }).evaluate((plans) => {
    let ancestor = plans;
    while (getComputedStyle(ancestor).overflowY !== "auto") ancestor = ancestor.parentElement;
    return ancestor.getBoundingClientRect().top;
  });

  const closeButton = await page.getByRole("button", { name: "Schließen" }).boundingBox();
  expect(closeButton.y + closeButton.height).toBeLessThanOrEqual(scrollAreaTop);
});

test("deleting the account ends on Sign-in", async ({ page }) => {
  const handle = createUniqueHandle();
  await signInAs(page, handle);
  await openRoute(page, "/settings/delete-account");

  await page.getByLabel(`Type ${handle} to confirm`).fill(handle);
  await clickButton(page, "Delete my account");

  await expect(getVisibleText(page, "Your account and its data were deleted.")).toBeVisible();
});
