import { createFinishPreview } from "@kickwatt/core/ride/finishPreview";
import { createRecording } from "@kickwatt/core/testing/syntheticTrack";
import { HOUR_MS, SECOND_MS } from "@kickwatt/core/units/conversions";
import { createCityScenario } from "@kickwatt/dev/simulator/scenarios";
import { SeededRandom } from "@kickwatt/dev/simulator/SeededRandom";
import { BERLIN_CENTRE, SimulatedScooter } from "@kickwatt/dev/simulator/SimulatedScooter";
import { simulateRecording } from "@kickwatt/dev/simulator/simulateRecording";
import { test } from "@playwright/test";
import { changeEntitlement } from "../browser/support/changeEntitlement";
import { clickButton, createUniqueHandle, getVisibleText, setOnline } from "../browser/support/preview";
import { startDrag } from "../browser/support/startDrag";
import { openReport, signInAsNewRider } from "../browser/support/storeRide";
import { captureScreen } from "./captureScreen";

const LONGEST_TITLE = "Mit der Straßenbahn zum Tempelhofer Feld und wieder zurück!!";

function simulateMixedTrip() {
  const random = new SeededRandom(5);
  const scooter = new SimulatedScooter(BERLIN_CENTRE, random);
  const wait = { seconds: 200, speedKmh: 0 };
  const legs = [
    createCityScenario(random, 4100, 22),
    wait,
    createCityScenario(random, 6000, 55),
    wait,
    createCityScenario(random, 1800, 22),
  ];
  const startedAtMs = Date.now() - HOUR_MS;
  const points = legs
    .flat()
    .flatMap(({ seconds, speedKmh }) => Array<number>(seconds).fill(speedKmh))
    .map((speedKmh, index) => scooter.advanceSecond(startedAtMs + index * SECOND_MS, speedKmh));
  return createFinishPreview(createRecording(points), { maxSpeedKmh: 25 }).recording;
}

test("a mixed trip and its edit", async ({ page }) => {
  await signInAsNewRider(page);
  await changeEntitlement(page, "active");
  await openReport(page, simulateMixedTrip());
  await captureScreen(page, "report-mixed-trip");

  await clickButton(page, "Edit");
  await startDrag(page.getByRole("slider", { name: "End of the ride" }), -24);
  await page.mouse.up();
  await captureScreen(page, "edit-ride");
  await clickButton(page, /^Save/);
  await captureScreen(page, "edit-ride-confirmation");

  await setOnline(page, false);
  await clickButton(page, "Change ride");
  await getVisibleText(page, "Pending").waitFor();
  await captureScreen(page, "report-edit-queued");
  await clickButton(page, "Edit");
  await page.getByRole("slider", { name: "End of the ride" }).waitFor();
  for (const partSwitch of await page.getByRole("switch", { name: /^Ride/ }).all()) await partSwitch.click();
  await captureScreen(page, "edit-ride-nothing-left");
});

test("the longest title and handle", async ({ page }) => {
  await signInAsNewRider(page, createUniqueHandle("mmmmmmmmmmm"));
  await openReport(page, simulateMixedTrip());
  await clickButton(page, "More actions");
  await clickButton(page, "Change title");
  await page.getByRole("textbox", { name: "Title" }).fill(LONGEST_TITLE);
  await captureScreen(page, "report-title-form");

  await clickButton(page, "Done");
  await clickButton(page, "Share image");
  await page.getByRole("radio", { name: "Post" }).click();
  await captureScreen(page, "share-post-long-texts");
});

test("a ride with an estimated and an unmeasured gap", async ({ page }) => {
  const recording = simulateRecording({ seed: 7, distanceM: 16_000, endedAtMs: Date.now() - HOUR_MS });
  const points = recording.points.toSpliced(1200, 1000).toSpliced(400, 240);
  await signInAsNewRider(page);
  await openReport(page, { ...recording, points });
  await captureScreen(page, "report-gaps");
});
