import { expect, test } from "vitest";
import { startTestServer } from "../server/support/startTestServer";
import { createSteadyRecording } from "../support/createSteadyRecording";

const server = await startTestServer();

test("acceptance 5: a ride at 200 km/h is rejected with a reason and gets no leaderboard row", async () => {
  const rider = await server.createRider();

  const ride = await server.uploadRide(rider, createSteadyRecording({ distanceM: 5000, speedKmh: 200 }));

  expect(ride).toMatchObject({ status: "rejected", rejectReason: "speed_too_high" });
  expect(await server.queryRows("SELECT FROM leaderboard_entries WHERE profile_id = $1", [rider.id])).toEqual(
    [],
  );
});
