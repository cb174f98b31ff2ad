import { randomUUID } from "node:crypto";
import { verifyRide, type RideRecording } from "@kickwatt/core/ride/verifyRide";
import type { Page } from "@playwright/test";
import { createUniqueHandle, getVisibleText, openRoute, signInAs } from "./preview";

/** Stores recording as a finished ride of this phone, starts its upload and returns its id. */
export function storeRide(page: Page, recording: RideRecording) {
  return page.evaluate(
    async (json) => {
      const { ride, result } = JSON.parse(json);
      const { runningRides, session } = kickwattDev.services;
      const { profileId, queryClient, uploadQueue } = session.store.getState().rider;
      const [scooter] = queryClient.getQueryData(["scooters"]);
      await runningRides.insertRunningRide({ ...ride, profileId, scooterId: scooter.id });
      await runningRides.insertPoints(ride.id, ride.points);
      await runningRides.finishRide(ride, ride.endedAtMs, result, ride.excludedRanges);
      await queryClient.invalidateQueries({ queryKey: ["localRides"] });
      uploadQueue.retryNow();
      return ride.id;
    },
    JSON.stringify({ ride: { ...recording, id: randomUUID() }, result: verifyRide(recording) }),
  );
}

export async function signInAsNewRider(page: Page, handle = createUniqueHandle()) {
  // A first ride earns badges, whose celebration would cover the report.
  await page.route("**/achievements", (route) => route.abort());
  await signInAs(page, handle);
  await page.getByRole("button", { name: "Start ride" }).waitFor();
}

export async function openReport(page: Page, recording: RideRecording, status = "Verified") {
  await openRoute(page, `/rides/${await storeRide(page, recording)}`);
  await getVisibleText(page, status).waitFor();
}
