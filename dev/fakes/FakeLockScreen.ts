import type { LockScreen, LockScreenContent } from "@kickwatt/client/src/ports/LockScreen";
import { createStore } from "zustand";

export class FakeLockScreen implements LockScreen {
  readonly store = createStore<{ content: LockScreenContent | null }>(() => ({ content: null }));

  async showRide(content: LockScreenContent) {
    this.store.setState({ content });
  }

  async removeRide() {
    this.store.setState({ content: null });
  }
}
