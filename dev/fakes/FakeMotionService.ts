import type { MotionService } from "@kickwatt/client/src/ports/MotionService";
import { Emitter } from "./Emitter";

export class FakeMotionService implements MotionService {
  readonly readings = new Emitter<number>();

  onAcceleration(listener: (accelMag: number) => void) {
    return this.readings.addListener(listener);
  }
}
