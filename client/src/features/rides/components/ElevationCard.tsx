import { useTranslation } from "react-i18next";
import type { RideTrack } from "../api/rideTrack";
import { useElevationChart } from "../hooks/useElevationChart";
import { ProfileChart } from "./charts/ProfileChart";
import { ReportCard } from "./ReportCard";

export function ElevationCard({ track }: { track: RideTrack }) {
  const { t } = useTranslation("rides");
  const elevation = useElevationChart(track);
  if (!elevation) return <ReportCard title={t("elevation.title")} caption={t("elevation.missing")} />;
  return (
    <ReportCard title={t("elevation.title")} detail={elevation.rangeLabel}>
      <ProfileChart {...elevation.chartProps} height={80} />
    </ReportCard>
  );
}
