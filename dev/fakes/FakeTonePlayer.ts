import type { Tone, TonePlayer } from "@kickwatt/client/src/ports/TonePlayer";
import { createStore } from "zustand";

export class FakeTonePlayer implements TonePlayer {
  readonly store = createStore<{ playedTones: Tone[] }>(() => ({ playedTones: [] }));

  async playTone(tone: Tone) {
    this.store.setState(({ playedTones }) => ({ playedTones: [...playedTones, tone] }));
  }
}
