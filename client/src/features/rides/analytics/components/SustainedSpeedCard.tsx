import {
  computeSustainedSpeedKmh,
  SUSTAINED_WINDOWS_SECONDS,
} from "@kickwatt/core/ride/analytics/sustainedSpeed";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../../services/useFormatters";
import type { RideTrack } from "../../api/rideTrack";
import { BarTable, type BarTableRow } from "../../components/charts/BarTable";
import { ReportCard } from "../../components/ReportCard";

export function SustainedSpeedCard({ track: { sections, metrics } }: { track: RideTrack }) {
  const { t } = useTranslation("analytics");
  const { formatSpeed } = useFormatters();
  const rows = useMemo(
    () =>
      SUSTAINED_WINDOWS_SECONDS.map((windowSeconds): BarTableRow => {
        const label = t(`sustained.window.${windowSeconds}`);
        const speedKmh = computeSustainedSpeedKmh(sections, metrics.topSpeedKmh, windowSeconds);
        return speedKmh === null
          ? { label, value: 0, quantities: [], note: t("sustained.missing") }
          : { label, value: speedKmh, quantities: [formatSpeed(speedKmh)] };
      }),
    [sections, metrics, formatSpeed, t],
  );

  return (
    <ReportCard title={t("sustained.title")} caption={t("sustained.explanation")}>
      <BarTable rows={rows} />
    </ReportCard>
  );
}
