import type {
  FixHandler,
  LocationAccess,
  LocationFix,
  LocationService,
} from "@kickwatt/client/src/ports/LocationService";
import { createStore } from "zustand";

interface FakeLocationState {
  access: LocationAccess;
  /** The access after the system prompt. */
  promptAnswer: LocationAccess;
  isTracking: boolean;
}

export class FakeLocationService implements LocationService {
  readonly store = createStore<FakeLocationState>(() => ({
    access: "granted",
    promptAnswer: "granted",
    isTracking: false,
  }));
  openedSettingsCount = 0;
  displayFixHandler: ((fix: LocationFix) => void) | null = null;
  private handler: FixHandler | null = null;

  async getAccess() {
    return this.store.getState().access;
  }

  async requestAccess() {
    this.store.setState(({ access, promptAnswer }) => ({
      access: access === "undetermined" ? promptAnswer : access,
    }));
    return this.getAccess();
  }

  async openSettings() {
    this.openedSettingsCount += 1;
  }

  setFixHandler(handler: FixHandler) {
    this.handler = handler;
  }

  setDisplayFixHandler(handler: (fix: LocationFix) => void) {
    this.displayFixHandler = handler;
  }

  async startTracking() {
    this.store.setState({ isTracking: true });
  }

  async stopTracking() {
    this.store.setState({ isTracking: false });
  }

  /** Delivers one batch as the platform does: only while tracking, and only with access. */
  async emitFixes(fixes: LocationFix[]): Promise<void> {
    const { isTracking, access } = this.store.getState();
    if (isTracking && access === "granted") await this.handler?.(fixes);
  }
}
