import type { HapticEffect, Haptics } from "@kickwatt/client/src/ports/Haptics";

export class FakeHaptics implements Haptics {
  readonly playedEffects: HapticEffect[] = [];

  async playEffect(effect: HapticEffect) {
    this.playedEffects.push(effect);
  }
}
