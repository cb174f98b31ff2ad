import { runInNewContext } from "node:vm";
import * as Notifications from "expo-notifications";
import { createLiveActivity } from "expo-widgets";
import { AppState } from "react-native";
import { createAndroidLockScreen } from "./androidLockScreen";
import { createIosLockScreen } from "./iosLockScreen";

jest.mock("expo-widgets", () => ({ createLiveActivity: jest.fn() }));
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const CONTENT = {
  status: { label: "Recording", tone: "primary" },
  distance: { label: "Distance", value: "4.1", unit: "km" },
  elapsedTime: { label: "Elapsed time", value: "21", unit: "min" },
  averageSpeed: { label: "Average", value: "20.7", unit: "km/h" },
  timerStartMs: 0,
  expiry: { timeMs: 1_440_000, label: "Recording stopped" },
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  AppState.currentState = "active";
});

describe("the Android notification", () => {
  const listRequests = () => Notifications.scheduleNotificationAsync.mock.calls.flat();

  test("is ongoing and silent", async () => {
    await createAndroidLockScreen().showRide(CONTENT);
    expect(listRequests()[0].content).toEqual({
      title: "Recording",
      body: "4.1 km · 21 min · Average 20.7 km/h",
      sound: false,
      sticky: true,
      autoDismiss: false,
    });
  });

  test("is replaced at its expiry", async () => {
    await createAndroidLockScreen().showRide(CONTENT);
    const [{ identifier }, replacement] = listRequests();
    expect(replacement).toMatchObject({
      identifier,
      content: { title: "Recording stopped" },
      trigger: { date: 1_440_000 },
    });
  });

  test("is removed with its replacement by a process that did not post it", async () => {
    await createAndroidLockScreen().removeRide();
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith("running-ride");
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("running-ride");
  });

  test.each([
    { isNextRideShown: false, expectedDismissalCount: 2 },
    { isNextRideShown: true, expectedDismissalCount: 1 },
  ])(
    "is dismissed $expectedDismissalCount times within a second when isNextRideShown is $isNextRideShown",
    async ({ isNextRideShown, expectedDismissalCount }) => {
      const lockScreen = createAndroidLockScreen();
      await lockScreen.showRide(CONTENT);
      void lockScreen.removeRide();
      if (isNextRideShown) await lockScreen.showRide(CONTENT);
      await jest.advanceTimersByTimeAsync(1000);
      expect(Notifications.dismissNotificationAsync).toHaveBeenCalledTimes(expectedDismissalCount);
    },
  );
});

describe("the iOS Live Activity", () => {
  function mockActivityFactory(instances = []) {
    const factory = { start: jest.fn(), getInstances: () => instances };
    createLiveActivity.mockReturnValue(factory);
    return factory;
  }

  /** Runs the compiled layout with only the extension's globals. */
  async function renderBannerJson(environment) {
    const { start } = mockActivityFactory();
    await createIosLockScreen().showRide(CONTENT);
    const createNode = (type, props) => ({ type, ...props });
    const renderLayout = runInNewContext(`(${createLiveActivity.mock.lastCall[1]})`, {
      ...jest.requireActual("@expo/ui/swift-ui/modifiers"),
      ...Object.fromEntries(["HStack", "VStack", "Image", "Spacer", "Text"].map((name) => [name, name])),
      _jsx: createNode,
      _jsxs: createNode,
    });
    return JSON.stringify(renderLayout(start.mock.lastCall[0], environment).banner);
  }

  test("starts with a link to the Ride screen and a stale date", async () => {
    const { start } = mockActivityFactory();
    await createIosLockScreen().showRide(CONTENT);
    expect(start).toHaveBeenCalledWith(
      expect.objectContaining(CONTENT),
      "kickwatt://ride",
      new Date(1_440_000),
    );
  });

  test("does not start in the background", async () => {
    const { start } = mockActivityFactory();
    AppState.currentState = "background";
    await createIosLockScreen().showRide(CONTENT);
    expect(start).not.toHaveBeenCalled();
  });

  test("resolves when Live Activities are switched off", async () => {
    mockActivityFactory().start.mockImplementation(() => {
      throw Object.assign(new Error("Not supported"), { code: "ERR_LIVE_ACTIVITIES_NOT_SUPPORTED" });
    });
    await expect(createIosLockScreen().showRide(CONTENT)).resolves.toBeUndefined();
  });

  test("updates the activity of an earlier process", async () => {
    const update = jest.fn();
    const { start } = mockActivityFactory([{ update }]);
    await createIosLockScreen().showRide(CONTENT);
    expect(update).toHaveBeenCalledWith(expect.objectContaining(CONTENT), new Date(1_440_000));
    expect(start).not.toHaveBeenCalled();
  });

  test("ends the activity of an earlier process at once", async () => {
    const end = jest.fn();
    mockActivityFactory([{ end }]);
    await createIosLockScreen().removeRide();
    expect(end).toHaveBeenCalledWith("immediate");
  });

  test("draws the status, the distance, a running timer and the average", async () => {
    expect(await renderBannerJson({})).toMatch(/"Recording".*"4\.1".*"timerInterval".*"20\.7"/);
  });

  test("says that recording stopped, with a fixed time, once it is stale", async () => {
    expect(await renderBannerJson({ isStale: true })).toMatch(/"Recording stopped".*"21".*"min"/);
  });
});
