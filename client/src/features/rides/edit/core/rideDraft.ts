import { mergeRanges } from "@kickwatt/core/ride/timeRanges";
import type { RideResult } from "@kickwatt/core/ride/types";
import { MAX_EXCLUDED_RANGE_COUNT } from "@kickwatt/core/schemas/rideUpload";
import type { EditableRideFields } from "../../../../services/localRides/localRide";
import type { RideEdit } from "../../../upload/core/rideEdit";

/** The fields in which draft differs from the ride as Edit ride opened it. */
export function listChanges(
  initial: EditableRideFields,
  draft: Omit<EditableRideFields, "isHiddenFromOthers">,
): RideEdit["changes"] {
  const { title, scooterId, excludedRanges } = draft;
  const hasNewRanges =
    JSON.stringify(mergeRanges(excludedRanges)) !== JSON.stringify(mergeRanges(initial.excludedRanges));
  return {
    ...(title !== initial.title && { title }),
    ...(scooterId !== initial.scooterId && { scooterId }),
    ...(hasNewRanges && { excludedRanges }),
  };
}

type DraftError = "tooShort" | "tooFast" | "tooManyRanges";

/** Why new ranges that measure as result cannot be saved: the ride would be rejected, or the server would refuse them. */
export function findDraftError({ rejectReason, excludedParts }: RideResult): DraftError | null {
  if (excludedParts.length > MAX_EXCLUDED_RANGE_COUNT) return "tooManyRanges";
  if (rejectReason === "distance_too_short") return "tooShort";
  return rejectReason === "speed_too_high" || rejectReason === "acceleration_too_high" ? "tooFast" : null;
}
