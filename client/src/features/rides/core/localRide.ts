import type { ManualPause } from "@kickwatt/core/ride/types";

/** The stored row of a ride between Start and Finish. */
export interface RunningRide {
  id: string;
  profileId: string;
  scooterId: string;
  startedAtMs: number;
  /** Added to the timestamps of new fixes, after the phone's clock was set back. */
  fixOffsetMs: number;
  manualPauses: ManualPause[];
}
