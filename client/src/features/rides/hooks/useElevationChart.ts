import { createElevationProfile } from "@kickwatt/core/ride/analytics/distanceProfile";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { joinQuantity } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import type { RideTrack } from "../api/rideTrack";

/** A smaller span would draw GPS noise as hills. */
const MIN_SPAN_M = 20;
/** The room below the lowest point, as a fraction of the span. */
const BASE_FRACTION = 0.25;

/** The altitude range and the ProfileChart props of a ride's elevation. Null for a ride without altitude. */
export function useElevationChart({ sections, metrics }: RideTrack) {
  const { t } = useTranslation("rides");
  const { formatElevation } = useFormatters();
  const points = useMemo(() => createElevationProfile(sections), [sections]);
  if (points.length === 0) return null;

  const lowestM = Math.min(...points.map((point) => point.value));
  const highestM = Math.max(...points.map((point) => point.value));
  const spanM = Math.max(MIN_SPAN_M, highestM - lowestM);
  const [lowest, highest] = [formatElevation(lowestM), formatElevation(highestM)];
  // A dash beside a minus sign is unreadable without spaces.
  const separator = lowestM < 0 ? " – " : "–";
  const rangeLabel =
    lowest.value === highest.value ? joinQuantity(highest) : lowest.value + separator + joinQuantity(highest);

  return {
    rangeLabel,
    chartProps: {
      accessibilityLabel: t("elevation.chart", { range: rangeLabel }),
      points,
      distanceM: metrics.distanceM,
      minValue: lowestM - spanM * BASE_FRACTION,
      maxValue: lowestM + spanM,
    },
  };
}
