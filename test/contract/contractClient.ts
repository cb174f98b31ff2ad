import { randomUUID } from "node:crypto";
import { createRideRequest } from "@kickwatt/core/ride/rideTransfer";
import { expect } from "vitest";
import { BERLIN } from "../inMemoryServer/fixtures";
import { createUniqueName } from "../server/support/startTestServer";
import { createSteadyRecording } from "../support/createSteadyRecording";

export function expectError(response, status, code) {
  expect(response).toMatchObject({ status, body: { error: { code } } });
}

export function createContractClient({ http, getLastMail }) {
  function createSender(sessionToken?: string) {
    return (method, path, body?, query?) => http.sendRequest({ method, path, body, query, sessionToken });
  }
  const verifySignIn = (body) => createSender()("POST", "/auth/verify", body);

  async function requestMail(email = `${createUniqueName("rider")}@example.com`) {
    await createSender()("POST", "/auth/email-link", { email });
    return getLastMail();
  }

  async function signUp() {
    const { body } = await verifySignIn({ token: (await requestMail()).token });
    return createSender(body.sessionToken);
  }

  async function createRider(handle = createUniqueName("rider")) {
    const sendRequest = await signUp();
    const profile = (await sendRequest("POST", "/profile", { handle, cityId: BERLIN.id, units: "km" })).body;
    const modelId = (await sendRequest("GET", "/scooter-models")).body.items[0].id;
    const scooterRequest = { modelId, nickname: " Commuter ", odometerStartKm: 12.5 };
    const scooter = (await sendRequest("POST", "/scooters", scooterRequest)).body;
    const recording = createSteadyRecording();
    const ride = createRideRequest(randomUUID(), scooter.id, recording);
    return { sendRequest, profile, scooter, scooterRequest, points: recording.points, ride };
  }

  return { createSender, verifySignIn, requestMail, signUp, createRider };
}
