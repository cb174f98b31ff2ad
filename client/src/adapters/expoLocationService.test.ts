import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { AppState, Platform } from "react-native";
import { expoLocationService } from "./expoLocationService";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const NOTIFICATION = { title: "Recording", body: "Until you finish" };
const COORDS = {
  latitude: 52.5,
  longitude: 13.4,
  altitude: 40,
  altitudeAccuracy: 3,
  accuracy: 5,
  speed: 6,
  heading: 0,
};
const FIX = { t: 1000, lat: 52.5, lon: 13.4, alt: 40, accuracyM: 5, speedMs: 6 };
const removeWatcher = jest.fn();

beforeEach(async () => {
  await expoLocationService.stopTracking();
  jest.clearAllMocks();
  jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove: removeWatcher });
  AppState.currentState = "active";
});

async function runLocationTask(data: unknown) {
  const handler = jest.fn();
  expoLocationService.setFixHandler(handler);
  await jest.mocked(TaskManager.defineTask).mock.calls[0][1]({ data });
  return handler.mock.calls[0][0];
}

test.each([
  { description: "a complete fix", coords: {}, expected: {} },
  {
    description: "iOS's unknown values",
    coords: { speed: -1, altitudeAccuracy: -1 },
    expected: { speedMs: null, alt: null },
  },
  { description: "iOS's invalid position", coords: { accuracy: -1 }, expected: { accuracyM: -1 } },
  {
    description: "Android's unknown values",
    coords: { accuracy: 0, altitude: 0, altitudeAccuracy: 0 },
    expected: { accuracyM: null, alt: null },
  },
])("converts $description", async ({ coords, expected }) => {
  const fixes = await runLocationTask({
    locations: [{ timestamp: 1000.7, coords: { ...COORDS, ...coords } }],
  });
  expect(fixes).toEqual([{ ...FIX, ...expected }]);
});

test("delivers an empty batch for a task error", async () => {
  expect(await runLocationTask(null)).toEqual([]);
});

test.each([
  { permission: { granted: true, ios: { accuracy: "full" } }, isEnabled: true, expected: "granted" },
  { permission: { granted: true, android: { accuracy: "fine" } }, isEnabled: true, expected: "granted" },
  { permission: { granted: true, ios: { accuracy: "reduced" } }, isEnabled: true, expected: "approximate" },
  {
    permission: { granted: true, android: { accuracy: "coarse" } },
    isEnabled: true,
    expected: "approximate",
  },
  { permission: { status: "undetermined", canAskAgain: true }, isEnabled: true, expected: "undetermined" },
  { permission: { status: "denied", canAskAgain: true }, isEnabled: true, expected: "undetermined" },
  { permission: { status: "denied", canAskAgain: false }, isEnabled: true, expected: "denied" },
  { permission: { granted: true, ios: { accuracy: "full" } }, isEnabled: false, expected: "servicesOff" },
])("reports $expected for $permission", async ({ permission, isEnabled, expected }) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isEnabled);
  expect(await expoLocationService.getAccess()).toBe(expected);
});

test("requests a fix every second, at a standstill too, with a foreground service", async () => {
  await expoLocationService.startTracking(NOTIFICATION);
  expect(jest.mocked(Location.startLocationUpdatesAsync).mock.calls[0][1]).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: {
      notificationTitle: "Recording",
      notificationBody: "Until you finish",
      killServiceOnDestroy: false,
    },
  });
});

test("starts the task only once the app is in the foreground", async () => {
  AppState.currentState = "background";
  const start = expoLocationService.startTracking(NOTIFICATION);
  await Promise.resolve();
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();

  jest.mocked(AppState.addEventListener).mock.calls[0][1]("active");
  await start;
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test.each([
  { isRegistered: true, expectedCallCount: 1 },
  { isRegistered: false, expectedCallCount: 0 },
])(
  "stops the task $expectedCallCount times when isRegistered is $isRegistered",
  async ({ isRegistered, expectedCallCount }) => {
    jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(isRegistered);
    await expoLocationService.stopTracking();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test("delivers display fixes on Android only", async () => {
  const handler = jest.fn();
  expoLocationService.setDisplayFixHandler(handler);
  await expoLocationService.startTracking(NOTIFICATION);
  for (const [, onLocation] of jest.mocked(Location.watchPositionAsync).mock.calls) {
    onLocation({ timestamp: 1000, coords: COORDS });
  }
  expect(handler.mock.calls).toEqual(Platform.select({ android: [[FIX]], ios: [] }));
});

test("leaves no watcher after a repeated start and a stop", async () => {
  await expoLocationService.startTracking(NOTIFICATION);
  await expoLocationService.startTracking(NOTIFICATION);
  await expoLocationService.stopTracking();
  expect(removeWatcher).toHaveBeenCalledTimes(Platform.select({ android: 2, default: 0 }));
});
