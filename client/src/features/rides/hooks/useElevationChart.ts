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

/**
 * The range and the ProfileChart props of a ride's elevation, or null for a ride without altitude. Heights are
 * relative to the start, because a phone's altitude is ellipsoidal and up to 100 m off the height above sea level.
 */
export function useElevationChart({ sections, metrics, measuredDistanceM }: RideTrack) {
  const { t } = useTranslation("rides");
  const { formatElevation } = useFormatters();
  const points = useMemo(() => createElevationProfile(sections), [sections]);
  if (points.length === 0) return null;

  function formatHeight(heightM: number): string {
    const height = formatElevation(Math.abs(heightM));
    const sign = heightM < 0 ? "−" : "+";
    return (height.value === "0" ? "" : sign) + joinQuantity(height);
  }

  const lowestM = Math.min(...points.map((point) => point.value));
  const highestM = Math.max(...points.map((point) => point.value));
  const spanM = Math.max(MIN_SPAN_M, highestM - lowestM);
  const [lowest, highest] = [formatHeight(lowestM), formatHeight(highestM)];
  const rangeLabel = lowest === highest ? highest : t("elevation.range", { lowest, highest });

  return {
    rangeLabel,
    chartProps: {
      accessibilityLabel: t("elevation.chart", { range: rangeLabel }),
      points,
      distanceM: metrics.distanceM,
      measuredDistanceM,
      minValue: lowestM - spanM * BASE_FRACTION,
      maxValue: lowestM + spanM,
      formatValue: formatHeight,
    },
  };
}
