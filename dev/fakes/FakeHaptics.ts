import type { HapticEffect, Haptics } from "@kickwatt/client/src/ports/Haptics";
import { createStore } from "zustand";

export class FakeHaptics implements Haptics {
  readonly store = createStore<{ lastEffect: HapticEffect | null }>(() => ({ lastEffect: null }));
  readonly playedEffects: HapticEffect[] = [];

  async playEffect(effect: HapticEffect) {
    this.playedEffects.push(effect);
    this.store.setState({ lastEffect: effect });
  }
}
