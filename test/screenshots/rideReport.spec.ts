import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@kickwatt/core/units/conversions";
import { simulateRecording, type SimulatedRide } from "@kickwatt/dev/simulator/simulateRecording";
import { test, type Page } from "@playwright/test";
import { clickButton, getVisibleText, openRoute, setOnline, signInAs } from "../browser/support/preview";
import { startDrag } from "../browser/support/startDrag";
import { openReport, signInAsNewRider, storeRide } from "../browser/support/storeRide";
import { createSteadyRecording } from "../support/createSteadyRecording";
import { captureScreen } from "./captureScreen";

function createRecording(options: Partial<SimulatedRide>) {
  return simulateRecording({ seed: 7, distanceM: 3000, endedAtMs: Date.now() - HOUR_MS, ...options });
}

async function openNewestRide(page: Page) {
  await page
    .getByRole("button", { name: /Verified$/ })
    .first()
    .click();
  await page.getByRole("radio", { name: "Overview" }).waitFor();
}

function scrollToText(page: Page, text: string | RegExp) {
  return getVisibleText(page, text).evaluate((element) => element.scrollIntoView({ block: "center" }));
}

test("list, report and analytics of a Pro rider", async ({ page }) => {
  await signInAs(page, "alex");
  await scrollToText(page, "Last ride");
  await captureScreen(page, "home-last-ride");
  await clickButton(page, "All rides");
  await getVisibleText(page, "Last week").waitFor();
  await captureScreen(page, "rides");

  await openNewestRide(page);
  await captureScreen(page, "report");
  await scrollToText(page, "Splits");
  await captureScreen(page, "report-splits");

  await page.getByRole("radio", { name: "Analytics" }).click();
  await captureScreen(page, "report-analytics");
  await scrollToText(page, "Sustained speed");
  await captureScreen(page, "report-analytics-end");
});

test("share images and the offline report", async ({ page }) => {
  await signInAs(page, "alex");
  await page.getByRole("button", { name: /Verified$/ }).waitFor();
  await setOnline(page, false);
  await openNewestRide(page);
  await captureScreen(page, "report-offline-second-phone");

  await clickButton(page, "Share image");
  await page.getByRole("radio", { name: "Story" }).waitFor();
  await captureScreen(page, "share-story");
  await page.getByRole("radio", { name: "Post" }).click();
  await captureScreen(page, "share-post");
});

test("a free rider's first rides", async ({ page }) => {
  await signInAsNewRider(page);
  await openRoute(page, "/rides");
  await getVisibleText(page, "Showing the last 14 days").waitFor();
  await captureScreen(page, "rides-empty");

  await storeRide(page, createRecording({ endedAtMs: Date.now() - 7 * DAY_MS }));
  await page.getByRole("button", { name: /Verified$/ }).waitFor();
  await setOnline(page, false);
  await storeRide(page, createRecording({ seed: 3, distanceM: 10_000 }));
  await getVisibleText(page, "Pending").waitFor();
  await captureScreen(page, "rides-pending");

  await clickButton(page, /Pending$/);
  await page.getByRole("radio", { name: "Overview" }).waitFor();
  await captureScreen(page, "report-10-km-pending");
  await page.getByRole("radio", { name: "Analytics" }).click();
  await captureScreen(page, "report-analytics-locked");
  await clickButton(page, "More actions");
  await captureScreen(page, "report-actions");
  await clickButton(page, "Delete ride");
  await captureScreen(page, "report-deletion");
});

test("a 100 km ride with a manual pause", async ({ page }) => {
  const recording = createRecording({ distanceM: 112_000, cruiseSpeedKmh: 32 });
  const pausedAtMs = recording.startedAtMs + HOUR_MS;
  await signInAsNewRider(page);
  await openReport(page, {
    ...recording,
    manualPauses: [{ startedAtMs: pausedAtMs, endedAtMs: pausedAtMs + 25 * MINUTE_MS }],
  });
  await captureScreen(page, "report-100-km");
  await scrollToText(page, "Splits");
  await captureScreen(page, "report-100-km-splits");
  await clickButton(page, "Open the full-screen map");
  await getVisibleText(page, "End").waitFor();
  await captureScreen(page, "report-map");
});

test("a drag along the elevation chart", async ({ page }) => {
  await signInAs(page, "alex");
  await openNewestRide(page);
  await scrollToText(page, "Elevation");
  await startDrag(page.getByRole("img", { name: /^Elevation relative/ }), 60);
  await captureScreen(page, "report-chart-cursor");
});

test("a 200 m ride", async ({ page }) => {
  await signInAsNewRider(page);
  await openReport(page, createRecording({ distanceM: 200, cruiseSpeedKmh: 18 }));
  await captureScreen(page, "report-200-m");
});

test("a ride without altitude", async ({ page }) => {
  const recording = createRecording({});
  await signInAsNewRider(page);
  await openReport(page, {
    ...recording,
    points: recording.points.map((point) => ({ ...point, alt: null })),
  });
  await captureScreen(page, "report-no-altitude");
});

test("a ride that is not ranked", async ({ page }) => {
  await signInAsNewRider(page);
  await openReport(
    page,
    createSteadyRecording({ distanceM: 6000, speedKmh: 80, startedAtMs: Date.now() - HOUR_MS }),
  );
  await getVisibleText(page, "This ride isn't in any ranking").waitFor();
  await captureScreen(page, "report-unranked");
});

test("a rejected ride", async ({ page }) => {
  await signInAsNewRider(page);
  await openReport(page, createRecording({ distanceM: 20_000, cruiseSpeedKmh: 190 }), "Rejected");
  await captureScreen(page, "report-rejected");
});

test("a deleted ride", async ({ page }) => {
  await signInAs(page, "alex");
  await openRoute(page, `/rides/${randomUUID()}`);
  await getVisibleText(page, "This ride is gone").waitFor();
  await captureScreen(page, "report-gone");
});
