import { createSpeedProfile } from "@kickwatt/core/ride/analytics/distanceProfile";
import { convertSpeed, convertToKilometres } from "@kickwatt/core/units/conversions";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../../services/useFormatters";
import type { RideTrack } from "../../api/rideTrack";
import { ProfileChart } from "../../components/charts/ProfileChart";
import { ReportCard } from "../../components/ReportCard";
import { listAxisTicks } from "../../core/axisTicks";

const MAX_GRID_STEP_COUNT = 5;

export function SpeedProfileCard({ track: { sections, metrics, measuredDistanceM } }: { track: RideTrack }) {
  const { t } = useTranslation("analytics");
  const { units, formatNumber, formatSpeedLabel } = useFormatters();
  const points = useMemo(() => createSpeedProfile(sections, metrics.topSpeedKmh), [sections, metrics]);
  const maxSpeedKmh = Math.max(metrics.topSpeedKmh, metrics.avgSpeedKmh);
  const ticks = listAxisTicks(convertSpeed(maxSpeedKmh, units), MAX_GRID_STEP_COUNT);

  return (
    <ReportCard
      title={t("speed.title")}
      detail={t("speed.average", { speed: formatSpeedLabel(metrics.avgSpeedKmh) })}
      caption={t("speed.explanation")}
    >
      <ProfileChart
        accessibilityLabel={t("speed.title")}
        height={150}
        points={points}
        distanceM={metrics.distanceM}
        measuredDistanceM={measuredDistanceM}
        formatValue={formatSpeedLabel}
        minValue={0}
        maxValue={maxSpeedKmh}
        gridLines={ticks.values.map((speed) => ({
          value: convertToKilometres(speed, units),
          label: formatNumber(speed, ticks.decimalCount),
        }))}
        referenceValue={metrics.avgSpeedKmh}
      />
    </ReportCard>
  );
}
