import { Accelerometer } from "expo-sensors";
import type { MotionService } from "../ports/MotionService";

const STANDARD_GRAVITY_MPS2 = 9.80665;
const UPDATE_INTERVAL_MS = 200;

export const expoMotionService: MotionService = {
  onAcceleration(listener) {
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z }) =>
      listener(Math.hypot(x, y, z) * STANDARD_GRAVITY_MPS2),
    );
    return () => subscription.remove();
  },
};
