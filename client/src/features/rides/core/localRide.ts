import type { ManualPause } from "@kickwatt/core/ride/types";

/** Both are 0 unless the phone's clock was changed during the ride or disagrees with GPS time. */
export interface ClockOffsets {
  /** Added to the timestamps of new fixes. */
  fixOffsetMs: number;
  /** Added to the phone's clock. */
  clockOffsetMs: number;
}

/** The stored row of a ride between Start and Finish. */
export interface RunningRide extends ClockOffsets {
  id: string;
  profileId: string;
  scooterId: string;
  startedAtMs: number;
  manualPauses: ManualPause[];
}
