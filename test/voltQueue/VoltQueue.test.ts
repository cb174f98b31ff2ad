import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { launchHeadlessApp } from "./support/launchHeadlessApp";
import { ManualVoltServer, RIDE_IDS } from "./support/ManualVoltServer";

vi.mock("@react-native-async-storage/async-storage", () => import("./support/memoryAsyncStorage"));
vi.mock("@kickwatt/client/src/features/volts/showRefusalToast", () => ({ showRefusalToast: vi.fn() }));

const [RIDE_ID] = RIDE_IDS;
const VOLTED = { voltCount: 1, hasVolted: true };

beforeEach(async () => {
  vi.useFakeTimers();
  await AsyncStorage.clear();
});

afterEach(() => {
  vi.restoreAllMocks();
});

function flushPromises() {
  return vi.advanceTimersByTimeAsync(0);
}

async function deliverResponse(server: ManualVoltServer, method: "GET" | "POST" | "DELETE") {
  await flushPromises();
  server.getOpenRequest(method).deliverResponse();
  await flushPromises();
}

async function listOpenMethods(server: ManualVoltServer) {
  await flushPromises();
  return server.openRequests.map((request) => request.method);
}

/** The first page of the feed is loaded. */
async function launchApp() {
  const server = new ManualVoltServer();
  const app = await launchHeadlessApp(server);
  onTestFinished(app.stopQueue);
  app.refetchFeed();
  await deliverResponse(server, "GET");
  return { server, app };
}

async function launchWithVoltInFlight() {
  const { server, app } = await launchApp();
  app.giveVolt(RIDE_ID);
  await flushPromises();
  return { server, app };
}

test("sends a take-back only after the volt in flight is answered", async () => {
  const { server, app } = await launchWithVoltInFlight();

  app.takeBackVolt(RIDE_ID);
  expect(await listOpenMethods(server)).toEqual(["POST"]);

  await deliverResponse(server, "POST");
  expect(await listOpenMethods(server)).toEqual(["DELETE"]);
});

test("sends nothing more when the last intent equals the one in flight", async () => {
  const { server, app } = await launchWithVoltInFlight();
  app.takeBackVolt(RIDE_ID);
  app.giveVolt(RIDE_ID);

  await deliverResponse(server, "POST");

  expect(await listOpenMethods(server)).toEqual([]);
});

test.each([
  { description: "a timeout", response: undefined },
  { description: "a 500", response: { status: 500, body: "" } },
  { description: "a 429", response: { status: 429, body: { error: { code: "rate_limited", message: "" } } } },
  { description: "a proxy's 403", response: { status: 403, body: "<html>" } },
])("retries 2 s after $description", async ({ response }) => {
  const { server } = await launchWithVoltInFlight();
  server.getOpenRequest("POST").failRequest(response);

  await vi.advanceTimersByTimeAsync(1999);
  expect(await listOpenMethods(server)).toEqual([]);

  await vi.advanceTimersByTimeAsync(1);
  expect(await listOpenMethods(server)).toEqual(["POST"]);
});

test.each([
  { description: "a reconnect", setState: (isOnline: boolean) => onlineManager.setOnline(isOnline) },
  { description: "the foreground", setState: (isFocused: boolean) => focusManager.setFocused(isFocused) },
])("retries at once on $description", async ({ setState }) => {
  const { server } = await launchWithVoltInFlight();
  setState(false);
  server.getOpenRequest("POST").failRequest();
  await flushPromises();

  setState(true);

  expect(await listOpenMethods(server)).toEqual(["POST"]);
});

test("sends nothing after sign-out", async () => {
  const { server, app } = await launchWithVoltInFlight();
  app.takeBackVolt(RIDE_ID);

  app.stopQueue();
  await deliverResponse(server, "POST");

  expect(await listOpenMethods(server)).toEqual([]);
});

test("sends a volt once when storage is full", async () => {
  const { server, app } = await launchApp();
  vi.spyOn(AsyncStorage, "setItem").mockRejectedValue(new Error("disk is full"));

  app.giveVolt(RIDE_ID);
  await deliverResponse(server, "POST");
  await vi.advanceTimersByTimeAsync(60_000);

  expect(await listOpenMethods(server)).toEqual([]);
  expect(app.getDisplayedStates(RIDE_ID)).toEqual([VOLTED]);
});

test("a response that was requested before a volt and arrives after it does not undo it", async () => {
  const { server, app } = await launchApp();
  app.refetchFeed();
  server.getOpenRequest("GET").executeRequest();
  app.giveVolt(RIDE_ID);
  await deliverResponse(server, "POST");

  await deliverResponse(server, "GET");

  expect(app.getDisplayedStates(RIDE_ID)).toEqual([VOLTED]);
});

test("a response that already includes the volt in flight does not count it twice", async () => {
  const { server, app } = await launchWithVoltInFlight();
  server.getOpenRequest("POST").executeRequest();

  app.refetchFeed();
  await deliverResponse(server, "GET");

  expect(app.getDisplayedStates(RIDE_ID)).toEqual([VOLTED]);
});

test("a later refetch shows that the volt was taken back on another phone", async () => {
  const { server, app } = await launchWithVoltInFlight();
  await deliverResponse(server, "POST");
  server.voltedRideIds.clear();

  app.refetchFeed();
  await deliverResponse(server, "GET");

  expect(app.getDisplayedStates(RIDE_ID)).toEqual([{ voltCount: 0, hasVolted: false }]);
});

test("a count that the ride's page fetched also shows in the feed", async () => {
  const { server, app } = await launchApp();
  server.otherVoltCount = 3;

  app.refetchRide(RIDE_ID);
  await deliverResponse(server, "GET");

  expect(app.getDisplayedStates(RIDE_ID).map((state) => state.voltCount)).toEqual([3, 3]);
});
