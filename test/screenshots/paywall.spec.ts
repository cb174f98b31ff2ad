import { test, type Page } from "@playwright/test";
import {
  clickButton,
  createUniqueHandle,
  getVisibleText,
  openRoute,
  setOnline,
  signInAs,
  simulateRiding,
} from "../browser/support/preview";
import { startRide } from "../browser/support/rideControls";
import { captureScreen } from "./captureScreen";

function setBillingState(page: Page, state: object) {
  return page.evaluate((state) => kickwattDev.fakes.billing.store.setState(state), state);
}

test.beforeEach(({ page }) => signInAs(page, createUniqueHandle()));

test("paywall and purchase outcomes", async ({ page }) => {
  await openRoute(page, "/paywall?feature=multipleScooters");
  await getVisibleText(page, "7 days free").waitFor();
  await captureScreen(page, "paywall");

  const outcomeTitles = {
    cancelled: "Purchase cancelled",
    failed: "The purchase didn't go through",
    pending: "Waiting for approval",
  };
  for (const [purchaseOutcome, title] of Object.entries(outcomeTitles)) {
    await setBillingState(page, { purchaseOutcome });
    await clickButton(page, "Start 7-day free trial");
    await getVisibleText(page, title).waitFor();
    await captureScreen(page, `paywall-${purchaseOutcome}`);
  }

  await page.evaluate(() => kickwattDev.fakes.billing.approvePendingPurchase());
  await getVisibleText(page, "Welcome to Pro").waitFor();
  await captureScreen(page, "paywall-purchased");
});

test("paywall for the heat map", async ({ page }) => {
  await openRoute(page, "/paywall?feature=heatMap");
  await getVisibleText(page, "7 days free").waitFor();
  await captureScreen(page, "paywall-heat-map");
});

test("paywall offline", async ({ page }) => {
  await openRoute(page, "/paywall?feature=documents");
  await setOnline(page, false);
  await page.getByRole("radio", { name: /^Annual/ }).click();
  await clickButton(page, "Subscribe to Pro");
  await getVisibleText(page, "Your purchase is saved").waitFor();
  await captureScreen(page, "paywall-unconfirmed");
});

test("paywall without products", async ({ page }) => {
  await setBillingState(page, { hasProducts: false });
  await openRoute(page, "/paywall?feature=customMaintenance");
  await getVisibleText(page, "Subscriptions are unavailable").waitFor();
  await captureScreen(page, "paywall-unavailable");

  await page.getByRole("link", { name: "Terms" }).click();
  await getVisibleText(page, "Ride safely").waitFor();
  await captureScreen(page, "paywall-terms");
});

test("subscription", async ({ page }) => {
  await openRoute(page, "/settings/subscription");
  await getVisibleText(page, "Not subscribed").waitFor();
  await captureScreen(page, "subscription-free");

  const stateLabels = { trial: "Free trial", active: "Active", grace: "Payment problem", expired: "Ended" };
  for (const [state, label] of Object.entries(stateLabels)) {
    await page.evaluate((state) => kickwattDev.fakes.billing.changeEntitlement(state), state);
    await getVisibleText(page, label).waitFor();
    await captureScreen(page, `subscription-${state}`);
  }
});

test("locked analytics", async ({ page }) => {
  await startRide(page);
  await simulateRiding(page, { speedKmh: 20, seconds: 60 });
  // A verified ride would earn a badge, whose celebration covers the report.
  await setOnline(page, false);
  await clickButton(page, "Finish");
  await clickButton(page, "Save ride");
  await page.getByRole("radio", { name: "Analytics" }).click();
  await captureScreen(page, "analytics-locked");
});
