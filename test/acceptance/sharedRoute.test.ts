import { computeDistanceM } from "@kickwatt/core/geo/coordinates";
import { decodePolyline } from "@kickwatt/core/geo/paths";
import { TRACK_ORIGIN } from "@kickwatt/core/testing/syntheticTrack";
import { expect, test } from "vitest";
import { createFollow } from "../server/support/createFollow";
import { startTestServer } from "../server/support/startTestServer";
import { createSteadyRecording } from "../support/createSteadyRecording";

const server = await startTestServer();

test("acceptance 6: a friend's view of a verified 2 km ride lacks the first and last 200 m", async () => {
  const owner = await server.createRider({ visibility: "followers" });
  const friend = await server.createRider();
  await createFollow(server, friend, owner);
  const ride = await server.uploadRide(owner, createSteadyRecording({ distanceM: 2000 }));

  const { body } = await server.sendRequest(friend, `GET /rides/${ride.id}`);

  const offsetsM = decodePolyline(body.trimmedPolyline).map((coordinate) =>
    computeDistanceM(TRACK_ORIGIN, coordinate),
  );
  // The polyline encoding rounds a position to about 1 m.
  expect(Math.abs(Math.min(...offsetsM) - 200)).toBeLessThan(1.5);
  expect(Math.abs(Math.max(...offsetsM) - 1800)).toBeLessThan(1.5);
});
