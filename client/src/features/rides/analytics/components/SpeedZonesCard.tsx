import { computeSpeedZones } from "@kickwatt/core/ride/analytics/speedZones";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { formatDuration, SPEED_UNITS } from "../../../../format/quantities";
import { useFormatters } from "../../../../services/useFormatters";
import type { RideTrack } from "../../api/rideTrack";
import { BarTable } from "../../components/charts/BarTable";
import { ReportCard } from "../../components/ReportCard";

export function SpeedZonesCard({ track: { sections, metrics } }: { track: RideTrack }) {
  const { t } = useTranslation("analytics");
  const { units, formatNumber } = useFormatters();
  const zones = useMemo(
    () => computeSpeedZones(sections, metrics.topSpeedKmh, units),
    [sections, metrics, units],
  );
  const totalSeconds = zones.reduce((sum, zone) => sum + zone.seconds, 0);
  const rows = zones.map(({ minSpeed, maxSpeed, seconds }) => {
    const label = maxSpeed === null ? `${minSpeed}+` : `${minSpeed}–${maxSpeed}`;
    return {
      label,
      accessibilityLabel: `${label} ${SPEED_UNITS[units]}`,
      value: seconds,
      quantities: [
        { value: formatNumber((seconds / totalSeconds) * 100), unit: "%" },
        { value: formatDuration(seconds) },
      ],
    };
  });

  return (
    <ReportCard title={t("zones.title")} detail={SPEED_UNITS[units]} caption={t("zones.explanation")}>
      <BarTable rows={rows} />
    </ReportCard>
  );
}
