import { randomUUID } from "node:crypto";
import { createAxiosHttpClient } from "@kickwatt/client/src/adapters/axiosHttpClient";
import { createRideRequest } from "@kickwatt/core/ride/rideTransfer";
import { profileSchema } from "@kickwatt/core/schemas/profile";
import { ridePageSchema, ridePointsSchema, rideSchema } from "@kickwatt/core/schemas/ride";
import { scooterPageSchema } from "@kickwatt/core/schemas/scooter";
import { describe, expect, test } from "vitest";
import { BERLIN } from "../inMemoryServer/fixtures";
import { InMemoryServer } from "../inMemoryServer/InMemoryServer";
import { createUniqueName, startTestServer } from "../server/support/startTestServer";
import { createSteadyRecording } from "../support/createSteadyRecording";

const realServer = await startTestServer();
const inMemoryServer = new InMemoryServer();

function expectError(response, status, code) {
  expect(response).toMatchObject({ status, body: { error: { code } } });
}

describe.each([
  {
    name: "the real server",
    http: createAxiosHttpClient(realServer.url),
    getLastMail: () => realServer.mailbox.mails[0],
  },
  { name: "the in-memory server", http: inMemoryServer, getLastMail: () => inMemoryServer.state.mails[0] },
])("$name", ({ http, getLastMail }) => {
  function createSender(sessionToken?: string) {
    return (method, path, body?) => http.sendRequest({ method, path, body, sessionToken });
  }
  const verifySignIn = (body) => createSender()("POST", "/auth/verify", body);

  async function requestMail() {
    await createSender()("POST", "/auth/email-link", { email: `${createUniqueName("rider")}@example.com` });
    return getLastMail();
  }

  async function signUp() {
    const { body } = await verifySignIn({ token: (await requestMail()).token });
    return createSender(body.sessionToken);
  }

  async function createRider(handle = createUniqueName("rider")) {
    const sendRequest = await signUp();
    await sendRequest("POST", "/profile", { handle, cityId: BERLIN.id, units: "km" });
    const modelId = (await sendRequest("GET", "/scooter-models")).body.items[0].id;
    const scooterRequest = { modelId, nickname: " Commuter ", odometerStartKm: 12.5 };
    const scooter = (await sendRequest("POST", "/scooters", scooterRequest)).body;
    const recording = createSteadyRecording();
    const ride = createRideRequest(randomUUID(), scooter.id, recording);
    return { sendRequest, scooterRequest, points: recording.points, ride };
  }

  test("exchanges a code for a session that has no profile yet", async () => {
    const { to, code } = await requestMail();

    const response = await verifySignIn({ email: to, code });

    expect(response).toEqual({ status: 200, body: { sessionToken: expect.any(String), profile: null } });
  });

  test("refuses the code of a mail whose link was used", async () => {
    const { to, code, token } = await requestMail();
    await verifySignIn({ token });

    expectError(await verifySignIn({ email: to, code }), 401, "invalid_code");
  });

  test("refuses the link of a mail whose code was used", async () => {
    const { to, code, token } = await requestMail();
    await verifySignIn({ email: to, code });

    expectError(await verifySignIn({ token }), 401, "invalid_link");
  });

  test("refuses a session token after sign-out", async () => {
    const { sendRequest } = await createRider();
    await sendRequest("POST", "/auth/sign-out");

    expectError(await sendRequest("GET", "/profile"), 401, "unauthenticated");
  });

  test("creates a private, free profile with the normalized handle", async () => {
    const { sendRequest } = await createRider(" @Robin_99 ");

    const profile = profileSchema.parse((await sendRequest("GET", "/profile")).body);

    expect(profile).toMatchObject({ handle: "robin_99", visibility: "private", isPro: false });
  });

  test("refuses a handle that is taken in another letter case", async () => {
    await createRider("taken");
    const sendRequest = await signUp();
    const profile = { handle: "TAKEN", cityId: BERLIN.id, units: "km" };

    expectError(await sendRequest("POST", "/profile", profile), 409, "handle_taken");
  });

  test("lists the rider's scooter", async () => {
    const { sendRequest } = await createRider();

    const { items } = scooterPageSchema.parse((await sendRequest("GET", "/scooters")).body);

    expect(items).toMatchObject([{ nickname: "Commuter", totalDistanceKm: 12.5, active: true }]);
  });

  test("refuses a free rider's second scooter", async () => {
    const { sendRequest, scooterRequest } = await createRider();

    expectError(await sendRequest("POST", "/scooters", scooterRequest), 403, "pro_required");
  });

  test("answers a new ride with 201 and its repeat with 200", async () => {
    const { sendRequest, ride } = await createRider();

    const responses = [await sendRequest("POST", "/rides", ride), await sendRequest("POST", "/rides", ride)];

    expect(responses.map(({ status }) => status)).toEqual([201, 200]);
  });

  describe("with a ride's metadata sent", () => {
    async function startUpload(overrides = {}) {
      const { sendRequest, ride, points } = await createRider();
      const ridePath = `/rides/${ride.id}`;
      await sendRequest("POST", "/rides", { ...ride, ...overrides });
      const sendBatch = (startIndex, endIndex?) =>
        sendRequest("POST", `${ridePath}/points`, { startIndex, points: points.slice(startIndex, endIndex) });
      const getRide = async () => rideSchema.parse((await sendRequest("GET", ridePath)).body);
      return { sendRequest, ride, points, sendBatch, getRide };
    }

    test("verifies batches that arrive in reverse order", async () => {
      const { sendBatch, getRide } = await startUpload();

      await sendBatch(100);
      await sendBatch(0, 100);

      await expect.poll(getRide).toMatchObject({ status: "verified", distanceM: 1000, movingSeconds: 200 });
    });

    test("counts the points of overlapping batches once", async () => {
      const { sendBatch } = await startUpload();
      await sendBatch(0, 100);

      expect((await sendBatch(50, 150)).body).toEqual({ receivedPointCount: 150 });
    });

    test("refuses a batch past pointCount", async () => {
      const { sendBatch } = await startUpload({ pointCount: 100 });

      expectError(await sendBatch(50, 101), 400, "validation_failed");
    });

    test("rejects a ride without points", async () => {
      const { getRide } = await startUpload({ pointCount: 0 });

      await expect.poll(getRide).toMatchObject({ status: "rejected", rejectReason: "too_few_points" });
    });

    test("lists a ride that awaits its points", async () => {
      const { sendRequest, ride } = await startUpload();

      const { items } = ridePageSchema.parse((await sendRequest("GET", "/rides")).body);

      expect(items).toMatchObject([{ id: ride.id, status: "uploading" }]);
    });

    test("returns the points unchanged", async () => {
      const { sendRequest, sendBatch, ride, points } = await startUpload();
      await sendBatch(0);

      const { body } = await sendRequest("GET", `/rides/${ride.id}/points`);

      expect(ridePointsSchema.parse(body).points).toEqual(points);
    });

    test("refuses an upload after the ride's deletion", async () => {
      const { sendRequest, ride } = await startUpload();
      await sendRequest("DELETE", `/rides/${ride.id}`);

      expectError(await sendRequest("POST", "/rides", ride), 409, "ride_deleted");
    });
  });
});
