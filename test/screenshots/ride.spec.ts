import { TEST_LOGIN_HANDLES } from "@kickwatt/dev/demo/testLogins";
import { SCENARIOS, type ScenarioStep } from "@kickwatt/dev/simulator/scenarios";
import { test, type Page } from "@playwright/test";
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

const FIRST_MINUTES: ScenarioStep[] = [
  { seconds: 400, speedKmh: 20 },
  { seconds: 20, speedKmh: 31 },
  { seconds: 10, speedKmh: 24 },
];

const BOARDING: ScenarioStep[] = [
  { seconds: 120, speedKmh: 0 },
  { seconds: 60, speedKmh: 58 },
];

/** The simulator then goes on at the last step's speed and signal. */
function skipSteps(page: Page, ...steps: ScenarioStep[]) {
  const skippedSteps = steps.map((step) => ({ ...step, isSkipped: true }));
  return page.evaluate((scenario) => kickwattDev.simulator.playScenario(scenario), skippedSteps);
}

async function openRunningRide(page: Page, handle: string = TEST_LOGIN_HANDLES.pro) {
  await signInAs(page, handle);
  await startRide(page);
  await skipSteps(page, ...FIRST_MINUTES);
}

test.use({ contextOptions: { reducedMotion: "reduce" } });

function selectView(page: Page, name: string) {
  return page.getByRole("radio", { name, exact: true }).click();
}

/** Ends on the gauge. */
async function captureViews(page: Page, name: string) {
  for (const view of ["Digits", "Map", "Gauge"]) {
    await selectView(page, view);
    await captureScreen(page, view === "Gauge" ? name : `${name}-${view.toLowerCase()}`);
  }
}

test("ride states", async ({ page }) => {
  await openRunningRide(page);
  await captureViews(page, "ride-recording");
  await skipSteps(page, { seconds: 23, speedKmh: 0 });
  await captureViews(page, "ride-auto-paused");
});

test("ride paused and locked", async ({ page }) => {
  await openRunningRide(page);
  await skipSteps(page, { seconds: 23, speedKmh: 0 });
  await clickButton(page, "Pause");
  await captureScreen(page, "ride-manual-pause");
  await skipSteps(page, { seconds: 10, speedKmh: 18 });
  await captureViews(page, "ride-resume-prompt");
  await clickButton(page, "Resume ride");
  await clickButton(page, "Lock the screen");
  await captureScreen(page, "ride-locked");
});

test("ride in landscape", async ({ page }) => {
  await openRunningRide(page);
  await page.setViewportSize({ width: 844, height: 390 });
  await captureViews(page, "ride-landscape");
  await skipSteps(page, ...BOARDING);
  await captureViews(page, "ride-landscape-transit");
  await clickButton(page, "Finish");
  await captureScreen(page, "ride-landscape-finish");
});

test("ride on a bus", async ({ page }) => {
  await openRunningRide(page, createUniqueHandle());
  await skipSteps(page, ...BOARDING);
  await captureViews(page, "ride-transit");
  await clickButton(page, "I'm riding");
  await captureScreen(page, "ride-raise-speed");
});

test("finishing a mixed trip", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await changeEntitlement(page, "active");
  await startRide(page);
  await skipSteps(page, ...SCENARIOS["Whole bus trip"], ...SCENARIOS["Forgotten Finish, walk"]);
  await clickButton(page, "Finish");
  await captureScreen(page, "ride-finish-mixed");
  await clickButton(page, "Trim");
  await captureScreen(page, "ride-finish-trimmed");
  await clickButton(page, "Review");
  await captureScreen(page, "ride-finish-review");
});

test("saving a ride with its final walk", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await startRide(page);
  await skipSteps(page, ...FIRST_MINUTES, ...SCENARIOS["Forgotten Finish, walk"]);
  await clickButton(page, "Finish");
  await clickButton(page, "Save ride");
  await getVisibleText(page, "Verified").waitFor();
  await captureScreen(page, "report-final-walk");
});

test("finishing a ride that is all transit", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await startRide(page);
  await skipSteps(page, { seconds: 10, speedKmh: 0 }, ...BOARDING, { seconds: 20, speedKmh: 0 });
  await clickButton(page, "Finish");
  await captureScreen(page, "ride-finish-all-transit");
});

test("ride GPS states and faults", async ({ page }) => {
  await signInAs(page, TEST_LOGIN_HANDLES.pro);
  await page.evaluate(() => kickwattDev.simulator.store.setState({ signal: "none" }));
  await startRide(page);
  await captureViews(page, "ride-gps-searching");
  await skipSteps(page, ...FIRST_MINUTES, { seconds: 8, speedKmh: 20, signal: "weak" });
  await captureScreen(page, "ride-gps-weak");
  await skipSteps(page, { seconds: 8, speedKmh: 20, signal: "none" });
  await captureScreen(page, "ride-gps-none");

  await page.evaluate(() => kickwattDev.simulator.store.setState({ signal: "good", isStorageFull: true }));
  await getVisibleText(page, "Your phone can't save right now").waitFor();
  await captureScreen(page, "ride-storage-full");
  await page.evaluate(() => kickwattDev.fakes.location.store.setState({ access: "servicesOff" }));
  await getVisibleText(page, "Location is switched off").waitFor();
  await captureScreen(page, "ride-location-off");
  await clickButton(page, "Minimize the ride");
  await captureScreen(page, "ride-bar-location-off");
});

test("ride sheets", async ({ page }) => {
  await signInAs(page, TEST_LOGIN_HANDLES.pro);
  await startRide(page);
  await clickButton(page, "Finish");
  await captureScreen(page, "ride-finish-too-short");
  await skipSteps(page, ...FIRST_MINUTES, { seconds: 10, speedKmh: 0 });
  await captureScreen(page, "ride-finish");
  await clickButton(page, "Discard");
  await captureScreen(page, "ride-discard");
});

test("ride notices", async ({ page }) => {
  await openRunningRide(page);
  await clickButton(page, "Ride options");
  await page.getByRole("switch", { name: "Speed alert" }).click();
  await captureScreen(page, "ride-options");
  await clickButton(page, "Done");
  await skipSteps(page, { seconds: 5, speedKmh: 28 });
  await captureScreen(page, "ride-speed-alert");

  await skipSteps(page, { seconds: 5, speedKmh: 18 });
  const distanceM = await page.evaluate(() => kickwattDev.services.recorder.store.getState().ride.distanceM);
  await skipSteps(page, { seconds: Math.ceil((1000 - (distanceM % 1000)) / 5), speedKmh: 18 });
  await getVisibleText(page, /^Kilometre/).waitFor();
  await captureScreen(page, "ride-split");
  await clickButton(page, "Minimize the ride");
  await captureScreen(page, "ride-bar");
});

test("no ride running", async ({ page }) => {
  await openRunningRide(page, createUniqueHandle());
  await skipSteps(page, { seconds: 3610, speedKmh: 0 });
  await getVisibleText(page, "Your ride finished itself").waitFor();
  await captureScreen(page, "ride-auto-finished");
  await clickButton(page, "Minimize the ride");
  await captureScreen(page, "ride-auto-finished-bar");
});

test("ride layout", async ({ page }) => {
  await signInAs(page, TEST_LOGIN_HANDLES.pro);
  await openRoute(page, "/ride");
  await getVisibleText(page, "No ride is running").waitFor();
  await captureScreen(page, "ride-none");
  await openRoute(page, "/ride-layout");
  await page.getByRole("radio", { name: /^Top speed/ }).click();
  await clickButton(page, "Clock");
  await captureScreen(page, "ride-layout");
});

test("ride layout for a free rider", async ({ page }) => {
  await signInAs(page, TEST_LOGIN_HANDLES.free);
  await openRoute(page, "/ride-layout");
  await getVisibleText(page, "Make the ride screen yours").waitFor();
  await captureScreen(page, "ride-layout-locked");
});
