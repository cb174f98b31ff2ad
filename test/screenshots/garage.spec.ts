import { test, type Page } from "@playwright/test";
import moment from "moment";
import { changeEntitlement } from "../browser/support/changeEntitlement";
import {
  clickButton,
  createUniqueHandle,
  getVisibleText,
  openRoute,
  setOnline,
  signInAs,
} from "../browser/support/preview";
import { captureScreen } from "./captureScreen";

function selectTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

async function openScooterPage(page: Page, nickname: string) {
  await openRoute(page, "/garage");
  await page.getByRole("heading", { name: "Garage" }).waitFor();
  await clickButton(page, new RegExp(`^${nickname},`));
}

async function pickDate(page: Page, dayOffset: number) {
  await page.getByLabel("YYYY-MM-DD").fill(moment().add(dayOffset, "days").format("YYYY-MM-DD"));
  await clickButton(page, "Done");
}

test("garage", async ({ page }) => {
  await signInAs(page, "alex");
  await getVisibleText(page, "Brakes due").waitFor();
  await captureScreen(page, "home-maintenance-due");

  await clickButton(page, /^Commuter,/);
  await captureScreen(page, "home-scooter-choice");

  await clickButton(page, "Open Garage");
  await captureScreen(page, "garage");

  await clickButton(page, /^Commuter,/);
  await clickButton(page, "Scooter options");
  await captureScreen(page, "scooter-menu");

  await clickButton(page, "Remove from garage");
  await captureScreen(page, "garage-remove");

  await clickButton(page, "Cancel");
  await clickButton(page, "Scooter options");
  await clickButton(page, /^Edit scooter/);
  await captureScreen(page, "garage-edit");

  await clickButton(page, "Change");
  await clickButton(page, /^Dualtron,/);
  await clickButton(page, /^Achilleus,/);
  await page.getByLabel("Odometer start").fill("12 50");
  await page.getByLabel("Top speed").fill("40");
  await clickButton(page, "Save");
  await captureScreen(page, "garage-edit-model");
});

test("catalogue", async ({ page }) => {
  await signInAs(page, "alex");
  await openRoute(page, "/add-scooter?onboarding=true");
  await getVisibleText(page, "Popular brands").waitFor();
  await captureScreen(page, "catalogue-brands");

  await getVisibleText(page, "Apollo").last().scrollIntoViewIfNeeded();
  await captureScreen(page, "catalogue-all-brands");

  await clickButton(page, /^Segway-Ninebot,/);
  await captureScreen(page, "catalogue-brand");

  await page.getByLabel("Search brand or model").fill("nineboot g30");
  await captureScreen(page, "catalogue-nearest");

  await page.getByLabel("Search brand or model").fill("qwertz");
  await captureScreen(page, "catalogue-unlisted");
});

test("scooter page", async ({ page }) => {
  await signInAs(page, "alex");
  await clickButton(page, "Brakes due");
  await captureScreen(page, "scooter-maintenance");

  await clickButton(page, /^Brakes, Every/);
  await captureScreen(page, "scooter-maintenance-expanded");

  await clickButton(page, "Turn on");
  await clickButton(page, "Add your own check");
  await clickButton(page, "Save");
  await captureScreen(page, "scooter-item-form");

  await clickButton(page, "Close");
  await selectTab(page, "Service log");
  await captureScreen(page, "scooter-service-log");

  await clickButton(page, /^Brakes,/);
  await captureScreen(page, "scooter-entry");

  await clickButton(page, "Edit entry");
  await captureScreen(page, "scooter-entry-form");

  await page.getByLabel("Currency").fill("EUO");
  await clickButton(page, "Save");
  await captureScreen(page, "scooter-entry-form-invalid");

  await page.getByLabel("Currency").fill("EUR");
  await clickButton(page, "Close");
  await selectTab(page, "Warranty");
  await captureScreen(page, "scooter-warranty");

  await selectTab(page, "Discount codes");
  await captureScreen(page, "scooter-discount-codes");
});

test("documents", async ({ page }) => {
  await signInAs(page, "alex");
  await openScooterPage(page, "Commuter");
  await selectTab(page, "Documents");
  for (const heading of ["Warranty", "Warranty", "Invoice"]) {
    await page.evaluate((heading) => kickwattDev.fakes.photos.store.setState({ heading }), heading);
    await clickButton(page, `Add ${heading.toLowerCase()} photo`);
    await clickButton(page, "Take photo");
  }
  await captureScreen(page, "scooter-documents");

  await clickButton(page, "Invoice, photo 1");
  await captureScreen(page, "scooter-document-view");

  await page.mouse.dblclick(195, 420);
  await captureScreen(page, "scooter-document-zoomed");

  await clickButton(page, "Back");
  await page.evaluate(() => kickwattDev.fakes.photos.store.setState({ outcome: "cameraDenied" }));
  await clickButton(page, "Add insurance card photo");
  await clickButton(page, "Take photo");
  await captureScreen(page, "scooter-documents-camera-denied");
});

test("free rider", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await openScooterPage(page, "Commuter");
  await captureScreen(page, "scooter-maintenance-free");

  await selectTab(page, "Service log");
  await captureScreen(page, "scooter-service-log-empty");

  await clickButton(page, "Add entry");
  await captureScreen(page, "scooter-entry-form-free");

  await clickButton(page, "Close");
  await selectTab(page, "Documents");
  await captureScreen(page, "scooter-documents-locked");

  await clickButton(page, "Back");
  await captureScreen(page, "garage-free");

  await clickButton(page, /^Commuter,/);
  await clickButton(page, /^Screws,/);
  await clickButton(page, "Mark as done");
  await getVisibleText(page, "Done today").waitFor();
  await captureScreen(page, "scooter-maintenance-undo");

  await clickButton(page, "Scooter options");
  await clickButton(page, "Remove from garage");
  await clickButton(page, "Remove scooter");
  await getVisibleText(page, "No scooter yet").waitFor();
  await captureScreen(page, "garage-empty");
});

test("warranty states", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await openScooterPage(page, "Commuter");
  await selectTab(page, "Warranty");
  await captureScreen(page, "scooter-warranty-empty");

  await clickButton(page, "Set end date");
  await pickDate(page, 12);
  await getVisibleText(page, "Ends soon").waitFor();
  await captureScreen(page, "scooter-warranty-ending");

  await clickButton(page, "Change date");
  await pickDate(page, -40);
  await getVisibleText(page, "Expired").waitFor();
  await captureScreen(page, "scooter-warranty-expired");
});

test("unavailable data", async ({ page }) => {
  await signInAs(page, "mara");
  await openScooterPage(page, "Commuter");
  await selectTab(page, "Discount codes");
  await captureScreen(page, "scooter-discount-codes-empty");

  await setOnline(page, false);
  await selectTab(page, "Maintenance");
  await captureScreen(page, "scooter-offline");

  await selectTab(page, "Service log");
  await captureScreen(page, "scooter-error");

  await setOnline(page, true);
  await openRoute(page, "/scooters/unknown");
  await captureScreen(page, "scooter-not-found");
});

test("downgrade", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await changeEntitlement(page, "active");
  await openRoute(page, "/garage");
  await clickButton(page, "Add scooter");
  await page.getByLabel("Search brand or model").fill("xiaomi 4 lite 2nd");
  await clickButton(page, /^Electric Scooter 4 Lite \(2nd Gen\)/);
  await page.getByLabel("Nickname (optional)").fill("The spare scooter at my parents' house");
  await page.getByRole("button", { name: "Add scooter" }).last().click();
  await getVisibleText(page, "Ride this one").waitFor();

  await changeEntitlement(page, "expired");
  await getVisibleText(page, "Read-only").waitFor();
  await captureScreen(page, "garage-read-only");

  await clickButton(page, /^The spare scooter/);
  await captureScreen(page, "scooter-read-only");
});
