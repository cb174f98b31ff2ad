import { impactAsync, notificationAsync } from "expo-haptics";
import { AppState, Platform, Vibration } from "react-native";
import { expoHaptics } from "./expoHaptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

test.each([
  { effect: "pause", player: notificationAsync, expectedType: "warning" },
  { effect: "resume", player: impactAsync, expectedType: "heavy" },
  { effect: "alert", player: notificationAsync, expectedType: "error" },
] as const)("plays $effect as $expectedType in the foreground", async ({ effect, player, expectedType }) => {
  AppState.currentState = "active";
  await expoHaptics.playEffect(effect);
  expect(player).toHaveBeenLastCalledWith(expectedType);
});

test.each([
  { effect: "resume", android: [0, 200], ios: [0] },
  { effect: "pause", android: [0, 200, 200, 200], ios: [0, 600] },
] as const)(
  "plays $effect as a vibration pattern in the background",
  async ({ effect, ...expectedPatterns }) => {
    AppState.currentState = "background";
    const vibrateSpy = jest.spyOn(Vibration, "vibrate").mockReturnValue();
    await expoHaptics.playEffect(effect);
    expect(vibrateSpy).toHaveBeenLastCalledWith(Platform.select(expectedPatterns));
  },
);
