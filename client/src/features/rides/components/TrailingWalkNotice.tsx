import { findTrailingWalk } from "@kickwatt/core/ride/trailingWalk";
import Footprints from "lucide-react-native/icons/footprints";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { useFormatters } from "../../../services/useFormatters";
import type { RideTrack } from "../api/rideTrack";
import { useEditAction } from "../edit/hooks/useEditAction";
import type { OwnRide } from "../hooks/useRideLookup";

const MIN_REPORTED_DISTANCE_M = 50;

/** The distance that the ride counts of its final walk. A walk during an auto-pause counts nothing. */
function computeCountedWalkM({ analysis, recording, sections, measuredDistanceM }: RideTrack): number {
  const walk = findTrailingWalk(analysis, recording.excludedRanges ?? []);
  const walkStart = walk && sections.flat().find((point) => point.t >= walk.startedAtMs);
  return walkStart ? measuredDistanceM - walkStart.distanceM : 0;
}

/** A ride that finished itself had no Finish sheet to offer trimming its final walk. */
export function TrailingWalkNotice({ track, ...ownRide }: OwnRide & { track: RideTrack }) {
  const { t } = useTranslation("recording", { keyPrefix: "finishSheet.walk" });
  const { formatShortDistanceLabel } = useFormatters();
  const editAction = useEditAction(ownRide);
  const distanceM = useMemo(() => computeCountedWalkM(track), [track]);
  if (!editAction || distanceM < MIN_REPORTED_DISTANCE_M) return null;
  return (
    <Notice
      icon={Footprints}
      tone="info"
      title={t("title", { distance: formatShortDistanceLabel(distanceM) })}
      message={t("message")}
      action={editAction}
    />
  );
}
