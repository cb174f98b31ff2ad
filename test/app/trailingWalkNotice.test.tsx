import { createRecording, createStraightTrack, type TrackLeg } from "@kickwatt/core/testing/syntheticTrack";
import { HOUR_MS } from "@kickwatt/core/units/conversions";
import { screen } from "@testing-library/react-native";
import { openRoute, storeLocalRide } from "./support/storedRides";
import { launchSignedInApp } from "./support/TestPhone";

const RIDE_LEG = { seconds: 200, speedKmh: 18 };
const STOP_LEG = { seconds: 30, speedKmh: 0 };
const WALK_LEG = { seconds: 300, speedKmh: 3.6 };

async function openReport(...legs: TrackLeg[]) {
  const phone = await launchSignedInApp();
  const recording = createRecording(createStraightTrack(legs, { startedAtMs: Date.now() - HOUR_MS }));
  await openRoute(`/rides/${await storeLocalRide(phone, recording)}`);
  await screen.findByText("Splits");
}

test("the report names a final walk that the ride counts", async () => {
  await openReport(RIDE_LEG, WALK_LEG);

  expect(screen.getByText("You walked the last 300 m")).toBeOnTheScreen();
});

test("the report does not name a final walk during an auto-pause", async () => {
  await openReport(RIDE_LEG, STOP_LEG, WALK_LEG);

  expect(screen.queryByText(/^You walked/)).not.toBeOnTheScreen();
});
