import { randomUUID } from "node:crypto";
import { secureSessionTokenStore } from "@kickwatt/client/src/adapters/secureSessionTokenStore";
import { writeStoredSession } from "@kickwatt/client/src/features/auth/storedSession";
import { RunningRideRepository } from "@kickwatt/client/src/services/localRides/RunningRideRepository";
import { LocalDatabase } from "@kickwatt/client/src/storage/LocalDatabase";
import { createStraightTrack } from "@kickwatt/core/testing/syntheticTrack";
import { render, screen } from "@testing-library/react-native";
import "expo-router/testing-library";
import { openDatabaseAsync } from "expo-sqlite";
import { defineTask } from "expo-task-manager";
import { AppRegistry } from "react-native";
import { InMemoryServer } from "../inMemoryServer/InMemoryServer";
import { openSqlJsDatabase } from "./support/openSqlJsDatabase";

// What Metro and the build provide.
jest.mock("@kickwatt/client/global.css", () => ({}));
jest.mock("@kickwatt/client/src/composition/routeContext", () => ({
  routeContext: jest
    .requireActual("expo-router/testing-library")
    .getMockContext(`${__dirname}/../../client/app`),
}));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: {
    expoConfig: {
      scheme: "kickwatt",
      extra: { serverUrl: "https://kickwatt.example", platformsWithMapsKey: [] },
    },
  },
}));

// The phone is offline.
jest.mock("axios", () => ({
  create: () => ({ request: () => Promise.reject(new Error("Network Error")) }),
  isAxiosError: () => true,
}));

// Libraries whose native module jest-expo lacks, or whose results the launch depends on. All others are loaded.
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-firebase/app", () => ({ getApps: () => [] }));
jest.mock("@react-native-firebase/crashlytics", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("react-native-maps", () => ({}));
jest.mock("react-native-nfc-manager", () => ({}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  addNotificationReceivedListener: () => ({ remove: jest.fn() }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock("expo-sensors", () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: () => ({ remove: jest.fn() }) },
}));
jest.mock("expo-widgets", () => ({
  createWidget: () => ({ updateTimeline: jest.fn() }),
  createLiveActivity: () => ({ getInstances: () => [], start: jest.fn() }),
}));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-background-task", () => ({ registerTaskAsync: jest.fn(), unregisterTaskAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: async () => true }));
jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key),
    setItemAsync: async (key, value) => values.set(key, value),
  };
});
jest.mock("@kickwatt/client/src/adapters/nativeLinkService", () => ({
  nativeLinkService: {
    getLaunchLink: () => ({ url: null, isReplayed: false }),
    onLinkOpened: () => () => undefined,
  },
}));

const RIDE_DURATION_SECONDS = 20;

/** Leaves on the phone what a process that died right after Start leaves. */
async function storeRunningRide(startedAtMs) {
  const rider = new InMemoryServer().createRider({});
  await writeStoredSession(secureSessionTokenStore, rider);
  const database = openSqlJsDatabase();
  openDatabaseAsync.mockReturnValue(database);
  await new RunningRideRepository(new LocalDatabase(() => database)).insertRunningRide({
    id: randomUUID(),
    profileId: rider.profile.id,
    scooterId: rider.scooter.id,
    startedAtMs,
  });
}

/** 100 m, in the shape that expo-location delivers. */
function createLocations(startedAtMs) {
  return createStraightTrack([{ seconds: RIDE_DURATION_SECONDS, speedKmh: 18 }], { startedAtMs }).map(
    (point) => ({
      timestamp: point.t,
      coords: { latitude: point.lat, longitude: point.lon, altitude: 0, accuracy: 5, speed: point.speedMs },
    }),
  );
}

test("the production entry records fixes before it renders, and then opens into that ride", async () => {
  jest.useFakeTimers();
  const startedAtMs = Date.now() - RIDE_DURATION_SECONDS * 1000;
  await storeRunningRide(startedAtMs);
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");

  jest.requireActual("@kickwatt/client/index");
  const [, runLocationTask] = defineTask.mock.calls.findLast(
    ([taskName]) => taskName === "kickwatt-ride-location",
  );
  await runLocationTask({ data: { locations: createLocations(startedAtMs) } });
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);

  expect(await screen.findByLabelText("Distance: 0.10 km")).toBeOnTheScreen();
});
