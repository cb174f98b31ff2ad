import { DAY_MS, MINUTE_MS } from "../units/conversions";

export const MAX_ACCURACY_M = 30;
export const MAX_SPEED_KMH = 120;
export const MAX_ACCELERATION_MPS2 = 8;
export const MIN_POINT_COUNT = 30;

export const PAUSE_SPEED_KMH = 3;
export const PAUSE_DELAY_MS = 5000;
export const RESUME_SPEED_KMH = 5;
export const RESUME_DELAY_MS = 3000;

/** A fix that follows the last one sooner than this is stored but not measured. */
export const MIN_INTERVAL_MS = 900;
/** An interval of at least this length is a gap. */
export const MIN_GAP_SECONDS = 5;
/** A longer gap counts nothing. */
export const MAX_GAP_MS = 5 * MINUTE_MS;
/** A position jump of up to this length is a receiver's correction. */
export const MAX_CORRECTION_M = 200;

export const MAX_RIDE_DURATION_MS = DAY_MS;
export const MAX_RIDE_POINT_COUNT = 200_000;
export const MAX_BATCH_POINT_COUNT = 2000;
