import { DAY_MS, MINUTE_MS } from "../units/conversions";

export const MAX_ACCURACY_M = 30;
export const MAX_SPEED_KMH = 120;
export const MAX_ACCELERATION_MPS2 = 8;
export const MIN_POINT_COUNT = 30;
export const MIN_DISTANCE_M = 50;

export const PAUSE_SPEED_KMH = 3;
export const PAUSE_DELAY_MS = 5000;
export const RESUME_SPEED_KMH = 5;
export const RESUME_DELAY_MS = 3000;

/** A slower rider is walking or standing. */
export const MIN_RIDING_SPEED_KMH = 7;
/** A shorter time under MIN_RIDING_SPEED_KMH is too brief to get on or off a vehicle. */
export const MIN_STOP_SECONDS = 8;
/** A rider who stays under MIN_RIDING_SPEED_KMH for this long has likely changed vehicles. */
export const LONG_STOP_SECONDS = 90;
/** A larger displacement during an auto-pause exceeds GPS drift and slow traffic. It is a walk, and counts nothing. */
export const MAX_STOP_DISPLACEMENT_M = 100;

/** A fix that follows the last one sooner than this is stored but not measured. */
export const MIN_INTERVAL_MS = 900;
/** An interval of at least this length is a gap. */
export const MIN_GAP_SECONDS = 5;
/** A longer gap can hold both riding and a stop, and its distance is an estimate. */
export const MAX_SHORT_GAP_SECONDS = 30;
/** A longer gap counts nothing. */
export const MAX_GAP_MS = 15 * MINUTE_MS;
/** A gap that is longer than this and was crossed fast can be an underground train. */
export const MIN_TRANSIT_GAP_M = 1000;
export const MAX_TRAIN_SPEED_KMH = 350;
/** A position jump of up to this length is a receiver's correction. */
export const MAX_CORRECTION_M = 200;
/** A shorter section unlocks no cell and is not shared. */
export const MIN_SECTION_LENGTH_M = 20;

export const MAX_RIDE_DURATION_MS = DAY_MS;
export const MAX_RIDE_POINT_COUNT = 200_000;
export const MAX_BATCH_POINT_COUNT = 2000;
