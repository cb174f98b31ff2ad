import { useTranslation } from "react-i18next";
import { joinQuantity } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import type { RideTrack } from "../api/rideTrack";
import { useElevationChart } from "../hooks/useElevationChart";
import { ProfileChart } from "./charts/ProfileChart";
import { ReportCard } from "./ReportCard";

export function ElevationCard({ track }: { track: RideTrack }) {
  const { t } = useTranslation("rides");
  const { formatElevation } = useFormatters();
  const elevation = useElevationChart(track);
  if (!elevation) return <ReportCard title={t("elevation.title")} caption={t("elevation.missing")} />;
  return (
    <ReportCard
      title={t("elevation.title")}
      detail={t("elevation.climb", { climb: joinQuantity(formatElevation(track.metrics.elevGainM)) })}
      caption={t("elevation.caption", { range: elevation.rangeLabel })}
    >
      <ProfileChart {...elevation.chartProps} height={96} />
    </ReportCard>
  );
}
