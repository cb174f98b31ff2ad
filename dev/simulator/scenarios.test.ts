import { createFinishPreview } from "@kickwatt/core/ride/finishPreview";
import { createRecording, TRACK_START_MS } from "@kickwatt/core/testing/syntheticTrack";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { expect, test } from "vitest";
import { SCENARIOS, type ScenarioStep } from "./scenarios";
import { SeededRandom } from "./SeededRandom";
import { SimulatedReceiver } from "./SimulatedReceiver";
import { BERLIN_CENTRE, SimulatedScooter } from "./SimulatedScooter";

/** As in the simulator, the last step goes on, here for another minute. */
function previewScenario(label: string) {
  const scooter = new SimulatedScooter(BERLIN_CENTRE, new SeededRandom(1));
  const receiver = new SimulatedReceiver();
  const steps = SCENARIOS[label] ?? [];
  const points = [...steps, ...steps.slice(-1).map((step) => ({ ...step, seconds: 60 }))]
    .flatMap((step) => Array<ScenarioStep>(step.seconds).fill(step))
    .flatMap(({ speedKmh, signal = "good" }, index) =>
      receiver.receiveFixes(scooter.advanceSecond(TRACK_START_MS + index * SECOND_MS, speedKmh), signal),
    );
  return createFinishPreview(createRecording(points), { maxSpeedKmh: 25 });
}

test.each([
  { label: "Whole bus trip", expectedKm: 3.33 },
  { label: "Whole train trip", expectedKm: 3.33 },
  { label: "Forgotten Finish, bus home", expectedKm: 1.67 },
  { label: "False first position", expectedKm: 0.4 },
  { label: "False positions, 15 s", expectedKm: 1.23 },
  { label: "Frozen position, 60 s", expectedKm: 1.5 },
])("'$label' is verified with $expectedKm km, within 10%", ({ label, expectedKm }) => {
  const { result } = previewScenario(label);
  expect(result.rejectReason).toBeNull();
  expect(Math.abs(result.metrics.distanceM / 1000 / expectedKm - 1)).toBeLessThan(0.1);
});

test("'Forgotten Finish, walk' ends with a walk of 500 m", () => {
  expect(previewScenario("Forgotten Finish, walk").trailingWalk?.distanceM).toBeCloseTo(500, -2);
});
