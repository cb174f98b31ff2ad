import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { advanceTime, pressButton } from "./support/interactions";
import { launchRunningRide } from "./support/rideControls";

const mockWakeLock = { isHeld: false };

jest.mock("expo-keep-awake", () => ({
  useKeepAwake: () =>
    jest.requireActual("react").useEffect(() => {
      mockWakeLock.isHeld = true;
      return () => {
        mockWakeLock.isHeld = false;
      };
    }, []),
}));

const RIDING = { seconds: 11, speedKmh: 18 };
const STOP = { seconds: 7, speedKmh: 0 };

test("Start asks for the notification permission", async () => {
  const phone = await launchRunningRide();
  expect(phone.fakes.push.store.getState().permission).toBe("granted");
});

describe("manual pause", () => {
  async function accelerateWhilePaused() {
    const phone = await launchRunningRide();
    await pressButton("Pause");
    await phone.rideLegs(RIDING);
    return phone;
  }

  test.each([
    { intervalMs: 200, expectedState: "Manual pause" },
    { intervalMs: 600, expectedState: "Recording" },
  ])("two taps $intervalMs ms apart end in $expectedState", async ({ intervalMs, expectedState }) => {
    await launchRunningRide();
    await pressButton("Pause");
    await advanceTime(intervalMs);
    await pressButton("Resume");
    expect(screen.getByText(expectedState)).toBeOnTheScreen();
  });

  test("asks a rider who starts moving, and stays paused", async () => {
    await accelerateWhilePaused();
    expect(screen.getByText("Still paused. Resume?")).toBeOnTheScreen();
    expect(screen.getByText("Manual pause")).toBeOnTheScreen();
  });

  test("resumes from the question", async () => {
    await accelerateWhilePaused();
    await pressButton("Resume ride");
    expect(screen.getByText("Recording")).toBeOnTheScreen();
  });

  test("asks only once", async () => {
    const phone = await accelerateWhilePaused();
    await pressButton("Stay paused");
    await phone.rideLegs(STOP, RIDING);
    expect(screen.queryByText("Still paused. Resume?")).toBeNull();
  });
});

describe("on the handlebar", () => {
  test("the touch lock withstands a tap and the back gesture", async () => {
    await launchRunningRide();
    await pressButton("Lock the screen");
    await pressButton("Hold to unlock");
    act(() => router.back());
    expect(screen.getAllByRole("button", { disabled: false })).toEqual([
      screen.getByRole("button", { name: "Hold to unlock" }),
    ]);
  });

  test("the touch lock stays on when the phone turns to landscape", async () => {
    await launchRunningRide();
    await pressButton("Lock the screen");
    fireEvent(screen.getByText("Recording"), "layout", {
      nativeEvent: { layout: { width: 844, height: 390 } },
    });
    expect(screen.getByRole("button", { name: "Hold to unlock" })).toBeOnTheScreen();
  });

  test("the touch lock survives a restart", async () => {
    const phone = await launchRunningRide();
    await pressButton("Lock the screen");
    await phone.restartApp();
    expect(screen.getByRole("button", { name: "Hold to unlock" })).toBeOnTheScreen();
  });

  test("the touch lock ends with its ride", async () => {
    const phone = await launchRunningRide();
    await pressButton("Lock the screen");
    await act(() => phone.services.recorder.discardRide());
    await pressButton("Start a ride");
    expect(await screen.findByRole("button", { name: "Finish" })).toBeOnTheScreen();
  });

  test("holding the button unlocks the screen", async () => {
    await launchRunningRide();
    await pressButton("Lock the screen");
    fireEvent(screen.getByRole("button", { name: "Hold to unlock" }), "longPress");
    expect(screen.getByRole("button", { name: "Finish" })).toBeOnTheScreen();
  });

  test("the screen stays awake only while it is in front", async () => {
    await launchRunningRide();
    await pressButton("Minimize the ride");
    expect(mockWakeLock.isHeld).toBe(false);
    await pressButton("Open the running ride");
    expect(mockWakeLock.isHeld).toBe(true);
  });

  test("shows the speed alert that the rider set", async () => {
    const phone = await launchRunningRide();
    await pressButton("Ride options");
    fireEvent(screen.getByLabelText("Speed alert"), "valueChange", true);
    await pressButton("Lower the limit");
    await pressButton("Done");
    await phone.rideLegs({ seconds: 3, speedKmh: 25 });
    expect(screen.getByText("Above 24 km/h")).toBeOnTheScreen();
  });
});
