import { listRideParts, type RidePart } from "@kickwatt/core/ride/rideParts";
import { MAX_SPEED_KMH } from "@kickwatt/core/ride/thresholds";
import { overlapsAnyRange } from "@kickwatt/core/ride/timeRanges";
import { proposeTransitRanges } from "@kickwatt/core/ride/transit/proposeTransitRanges";
import type { RecordingAnalysis } from "@kickwatt/core/ride/types";
import { useMemo, useState } from "react";
import type { RideSummary } from "../../../../services/localRides/localRide";
import { useScooters } from "../../../garage/api/scooters";

/** The parts of a recording. What is too fast for the ride's scooter is a part of its own, also where it counts so far. */
export function useRideParts(ride: RideSummary, analysis: RecordingAnalysis): RidePart[] {
  const [storedRanges] = useState(() => ride.excludedRanges.filter((range) => range.reason === "transit"));
  const maxSpeedKmh =
    useScooters().data?.find(({ id }) => id === ride.scooterId)?.maxSpeedKmh ?? MAX_SPEED_KMH;
  return useMemo(() => {
    const proposedRanges = proposeTransitRanges(analysis, { maxSpeedKmh }).filter(
      (range) => !overlapsAnyRange(range, storedRanges),
    );
    return listRideParts(analysis, [...storedRanges, ...proposedRanges]);
  }, [analysis, maxSpeedKmh, storedRanges]);
}
