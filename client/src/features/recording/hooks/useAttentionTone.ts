import type { ColorToken } from "../../../theme/tokens";
import { STATUS_TONES } from "../core/rideStatus";
import { useExceededSpeedAlert } from "./useExceededSpeedAlert";
import { useLiveRide } from "./useLiveRide";

/** The colour of a pause or of a speed above the alert limit. Null while the rider has nothing to notice. */
export function useAttentionTone(): ColorToken | null {
  const pauseTone = useLiveRide(({ state }) => (state === "recording" ? null : STATUS_TONES[state]));
  const isAboveLimit = useExceededSpeedAlert() !== null;
  return pauseTone ?? (isAboveLimit ? "error" : null);
}
