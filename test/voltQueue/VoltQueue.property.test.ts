import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { launchHeadlessApp } from "./support/launchHeadlessApp";
import { ManualVoltServer, RIDE_IDS } from "./support/ManualVoltServer";

vi.mock("@react-native-async-storage/async-storage", () => import("./support/memoryAsyncStorage"));
vi.mock("@kickwatt/client/src/features/volts/showRefusalToast", () => ({ showRefusalToast: vi.fn() }));
vi.useFakeTimers();

const OTHER_VOLT_COUNT = 3;
const MAX_RETRY_DELAY_MS = 300_000;
const ACTIONS = [
  "giveVolt",
  "takeBackVolt",
  "refetchFeed",
  "fetchNextFeedPage",
  "refetchRide",
  "executeRequest",
  "deliverResponse",
  "failRequest",
  "waitForRetry",
  "saveQueryCache",
  "restartApp",
] as const;

interface Step {
  action: (typeof ACTIONS)[number];
  rideId: string;
  /** Selects an open request, so that requests arrive and end in any order. */
  requestIndex: number;
}

const stepArbitrary = fc.record<Step>({
  // Five actions open a request, so deliveries get the weight to keep up with them.
  action: fc.oneof({ arbitrary: fc.constantFrom(...ACTIONS), weight: 2 }, fc.constant("deliverResponse")),
  rideId: fc.constantFrom(...RIDE_IDS),
  requestIndex: fc.nat(11),
});

async function runSteps(steps: Step[]) {
  await AsyncStorage.clear();
  const server = new ManualVoltServer();
  server.otherVoltCount = OTHER_VOLT_COUNT;
  let app = await launchHeadlessApp(server);
  let savedQueryCache = app.saveQueryCache();
  const intendedRideIds = new Set<string>();

  async function runStep({ action, rideId, requestIndex }: Step) {
    const request = server.openRequests[requestIndex % server.openRequests.length];
    switch (action) {
      case "giveVolt":
        intendedRideIds.add(rideId);
        return app.giveVolt(rideId);
      case "takeBackVolt":
        intendedRideIds.delete(rideId);
        return app.takeBackVolt(rideId);
      case "refetchFeed":
        return app.refetchFeed();
      case "fetchNextFeedPage":
        return app.fetchNextFeedPage();
      case "refetchRide":
        return app.refetchRide(rideId);
      case "executeRequest":
        return request?.executeRequest();
      case "deliverResponse":
        return request?.deliverResponse();
      case "failRequest":
        return request?.failRequest();
      case "waitForRetry":
        return vi.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
      case "saveQueryCache":
        savedQueryCache = app.saveQueryCache();
        return;
      case "restartApp":
        app.stopQueue();
        server.openRequests = [];
        app = await launchHeadlessApp(server, savedQueryCache);
    }
  }

  function getExpectedState(rideId: string) {
    const hasVolted = intendedRideIds.has(rideId);
    return { hasVolted, voltCount: OTHER_VOLT_COUNT + Number(hasVolted) };
  }

  async function assertInvariants() {
    await vi.advanceTimersByTimeAsync(0);
    for (const rideId of RIDE_IDS) {
      for (const state of app.getDisplayedStates(rideId)) expect(state).toEqual(getExpectedState(rideId));
      const voltRequests = server.openRequests.filter(({ path }) => path === `/rides/${rideId}/volt`);
      expect(voltRequests.length).toBeLessThanOrEqual(1);
    }
  }

  try {
    for (const step of steps) {
      await runStep(step);
      await assertInvariants();
    }
    await vi.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
    for (const rideId of RIDE_IDS) app.refetchRide(rideId);
    while (server.openRequests.length > 0) {
      server.openRequests[0]?.deliverResponse();
      await assertInvariants();
    }
    expect(RIDE_IDS.map((rideId) => server.getRide(rideId))).toMatchObject(RIDE_IDS.map(getExpectedState));
    expect(app.reportedErrors).toEqual([]);
  } finally {
    app.stopQueue();
  }
}

test("every screen shows the last intent after each step, and the server ends at it", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: "max" });

  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { seed: 17, numRuns: 500 });
});
