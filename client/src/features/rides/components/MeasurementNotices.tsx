import type { ExcludedPart, RouteGap } from "@kickwatt/core/ride/types";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { sum } from "d3-array";
import BusFront from "lucide-react-native/icons/bus-front";
import SatelliteDish from "lucide-react-native/icons/satellite-dish";
import Scissors from "lucide-react-native/icons/scissors";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { formatDurationLabel } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import { useEditAction } from "../edit/hooks/useEditAction";
import type { OwnRide } from "../hooks/useRideLookup";

/** Excluded parts that are shorter in total, such as a wait, are named by their duration. */
const MIN_NAMED_DISTANCE_M = 10;

export function ExcludedPartsNotice({ parts, ...ownRide }: OwnRide & { parts: ExcludedPart[] }) {
  const { t } = useTranslation("rides");
  const { formatShortDistanceLabel } = useFormatters();
  const editAction = useEditAction(ownRide);
  const [firstPart] = parts;
  if (!firstPart) return null;

  const distanceM = sum(parts, (part) => part.distanceM);
  const seconds = sum(parts, (part) => part.endedAtMs - part.startedAtMs) / SECOND_MS;
  const amount =
    distanceM >= MIN_NAMED_DISTANCE_M ? formatShortDistanceLabel(distanceM) : formatDurationLabel(seconds);
  const reason = parts.every((part) => part.reason === firstPart.reason) ? firstPart.reason : "mixed";
  return (
    <Notice
      icon={reason === "manual" ? Scissors : BusFront}
      tone="info"
      title={t("excluded.title", { amount })}
      message={t(`excluded.${reason}`)}
      action={editAction}
    />
  );
}

export function GapNotices({ gaps }: { gaps: RouteGap[] }) {
  const { t } = useTranslation("rides");
  const { formatShortDistanceLabel } = useFormatters();
  return (["estimated", "unmeasured"] as const).map((kind) => {
    const distanceM = sum(gaps, (gap) => (gap.kind === kind ? gap.distanceM : 0));
    if (distanceM === 0) return null;
    return (
      <Notice
        key={kind}
        icon={SatelliteDish}
        tone="onSurfaceVariant"
        title={t(`gaps.${kind}.title`, { distance: formatShortDistanceLabel(distanceM) })}
        message={t(`gaps.${kind}.message`)}
      />
    );
  });
}
