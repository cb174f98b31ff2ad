import { Accelerometer } from "expo-sensors";
import { expoMotionService } from "./expoMotionService";

jest.mock("expo-sensors", () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

test("converts a reading in g to its magnitude in m/s²", () => {
  const listener = jest.fn();
  expoMotionService.onAcceleration(listener);
  jest.mocked(Accelerometer.addListener).mock.lastCall?.[0]({ x: 0.6, y: 0, z: -0.8, timestamp: 0 });
  expect(listener).toHaveBeenCalledWith(expect.closeTo(9.807));
});

test("removes the subscription", () => {
  const remove = jest.fn();
  jest.mocked(Accelerometer.addListener).mockReturnValue({ remove });
  expoMotionService.onAcceleration(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});
