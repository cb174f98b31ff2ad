import type { RideMetrics } from "@kickwatt/core/schemas/ride";

export type RideState = "recording" | "autoPaused" | "manualPause";

/** What the screens show of the running ride at one instant. */
export interface LiveRide extends RideMetrics {
  id: string;
  profileId: string;
  scooterId: string;
  state: RideState;
  elapsedSeconds: number;
  /** Null when no recent fix gives a speed. */
  speedKmh: number | null;
}
