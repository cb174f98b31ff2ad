import { HOUR_MS } from "@kickwatt/core/units/conversions";
import { simulateReturnToForeground } from "@kickwatt/dev/fakes/simulateForeground";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { createTestRide } from "../inMemoryServer/fixtures";
import { simulateTimeout } from "../inMemoryServer/InMemoryServer";
import { createErrorResponse, createResponse } from "../inMemoryServer/state";
import { advanceTime } from "./support/interactions";
import { recordRide } from "./support/rideControls";
import { launchSignedInApp, TestPhone } from "./support/TestPhone";

/** Finishes a ride, with no screen mounted, while handleUpload answers POST /rides. */
async function finishRideDuringFault(handleUpload) {
  const phone = new TestPhone();
  const session = await phone.createSignedInRider();
  await phone.startServices();
  phone.server.overrideRoute("POST /rides", handleUpload);
  await phone.services.recorder.startRide(session.profile.id, session.scooter.id);
  await phone.rideLegs({ seconds: 40, speedKmh: 18 });
  const rideId = await phone.services.recorder.finishRide();
  await advanceTime(0);
  return {
    phone,
    session,
    getLocalRide: () => phone.services.localRides.findRide(session.profile.id, rideId),
  };
}

test("retries after 30 s, 2 min and 10 min, then stops", async () => {
  const attemptTimesMs = [];
  await finishRideDuringFault(() => {
    attemptTimesMs.push(Date.now());
    return simulateTimeout();
  });

  await advanceTime(HOUR_MS);

  expect(attemptTimesMs.map((timeMs) => (timeMs - attemptTimesMs[0]) / 1000)).toEqual([0, 30, 150, 750]);
});

test.each([
  [
    "a reconnect",
    (phone) => [false, true].forEach((isOnline) => phone.fakes.network.store.setState({ isOnline })),
  ],
  ["a return to the foreground", simulateReturnToForeground],
  ["a restart", (phone) => phone.restartApp()],
])("uploads on %s after the last retry", async (_name, triggerRetry) => {
  const { phone, getLocalRide } = await finishRideDuringFault(simulateTimeout);
  await advanceTime(HOUR_MS);
  phone.server.restoreRoute("POST /rides");

  await triggerRetry(phone);
  await advanceTime(1000);

  expect((await getLocalRide()).status).toBe("verified");
});

test("uploads a pending ride whose queue entry was lost", async () => {
  const { phone, session, getLocalRide } = await finishRideDuringFault(simulateTimeout);
  await AsyncStorage.removeItem(`${session.profile.id}/uploadQueue`);
  phone.server.restoreRoute("POST /rides");

  await phone.restartApp();
  await advanceTime(1000);

  expect((await getLocalRide()).status).toBe("verified");
});

test.each([
  ["500", createErrorResponse("internal_error")],
  ["429", createErrorResponse("rate_limited")],
  ["401", createErrorResponse("unauthenticated")],
  ["a proxy's 403", createResponse("<html>Forbidden</html>", 403)],
  ["a captive portal's 200", createResponse("<html>Welcome</html>")],
])("keeps a ride pending after %s", async (_name, response) => {
  const { getLocalRide } = await finishRideDuringFault(() => response);

  expect((await getLocalRide()).status).toBe("pending");
});

test("keeps a refused ride as rejected, with the error code as its reason", async () => {
  const { getLocalRide } = await finishRideDuringFault(() => createErrorResponse("validation_failed"));

  expect(await getLocalRide()).toMatchObject({ status: "rejected", rejectReason: "validation_failed" });
});

describe("while the verdict is outstanding", () => {
  async function uploadWithoutVerdict() {
    const { phone, getLocalRide } = await finishRideDuringFault(simulateTimeout);
    phone.server.restoreRoute("POST /rides");
    phone.server.stubResponse("GET /rides/:id", createTestRide({ status: "uploading" }));
    phone.rider.uploadQueue.retryNow();
    await advanceTime(0);
    phone.server.requests.length = 0;
    return { phone, getLocalRide };
  }

  test("polls with GET only", async () => {
    const { phone } = await uploadWithoutVerdict();

    await advanceTime(2000);

    expect(phone.server.requests.map(({ method }) => method)).toEqual(["GET", "GET", "GET"]);
  });

  test("reads no points from SQLite", async () => {
    const { phone } = await uploadWithoutVerdict();
    const listPoints = jest.spyOn(phone.services.localRides, "listPoints");

    await advanceTime(2000);

    expect(listPoints).not.toHaveBeenCalled();
  });

  test("uploads the ride again after a 404", async () => {
    const { phone, getLocalRide } = await uploadWithoutVerdict();
    phone.server.state.rides.clear();
    phone.server.restoreRoute("GET /rides/:id");

    await advanceTime(2000);

    expect((await getLocalRide()).status).toBe("verified");
  });
});

test("sends a queued ride only once its own rider signs in again", async () => {
  const { phone, session } = await finishRideDuringFault(simulateTimeout);
  phone.server.restoreRoute("POST /rides");

  for (const nextSession of [
    phone.server.createRider({ handle: "other" }),
    phone.server.state.createSession(session.account),
  ]) {
    await phone.services.session.signOut();
    await phone.services.session.signIn(nextSession);
    await advanceTime(HOUR_MS);
  }

  expect([...phone.server.state.rides.values()]).toMatchObject([
    { ownerId: session.profile.id, status: "verified" },
  ]);
});

test("opens, records and shows the report with no network", async () => {
  const phone = await launchSignedInApp();
  await advanceTime(3000);
  phone.killApp();
  phone.fakes.network.store.setState({ isOnline: false });
  await phone.launchApp();

  await recordRide(phone);

  expect(await screen.findByLabelText("Distance: 1.0 km")).toBeOnTheScreen();
});
