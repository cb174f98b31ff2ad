import type { Quantity } from "../format/quantities";
import type { ColorToken } from "../theme/tokens";

export interface LockScreenMetric extends Quantity {
  label: string;
}

/** Translated and formatted. Anyone who holds the phone can read it, so it has no position. */
export interface LockScreenContent {
  status: { label: string; tone: ColorToken };
  distance: LockScreenMetric;
  /** In whole minutes, for a platform that cannot run a timer from timerStartMs. */
  elapsedTime: LockScreenMetric;
  averageSpeed: LockScreenMetric;
  /** The ride's start in epoch milliseconds of the phone's clock. */
  timerStartMs: number;
  /** Replaces the status at timeMs unless newer content has arrived, which means that the process has ended. */
  expiry: { timeMs: number; label: string };
}

export interface LockScreen {
  /** Shows the running ride, or updates it. Does nothing if the rider has not allowed it. */
  showRide(content: LockScreenContent): Promise<void>;
  /** Also removes a ride that an earlier process left. Safe to repeat. */
  removeRide(): Promise<void>;
}
