import Gauge from "lucide-react-native/icons/gauge";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { useFormatters } from "../../../services/useFormatters";
import { useRideTrack } from "../api/rideTrack";
import type { OwnRide } from "../hooks/useRideLookup";
import { ElevationCard } from "./ElevationCard";
import { RideDetailsCard } from "./RideDetailsCard";
import { RideRewardsCard } from "./RideRewardsCard";
import { RideStatsCard } from "./RideStatsCard";
import { RouteCard } from "./RouteCard";
import { SplitsCard } from "./SplitsCard";
import { UploadStatusNotice } from "./UploadStatusNotice";
import { WeatherAttribution } from "./WeatherAttribution";
import { WeatherStat } from "./WeatherStat";

export function RideOverview({ ride, serverRide }: OwnRide) {
  const { t } = useTranslation("rides");
  const { formatSpeedLabel } = useFormatters();
  const track = useRideTrack(ride).data;
  const verifiedRide = serverRide?.status === "verified" ? serverRide : null;

  return (
    <>
      <UploadStatusNotice ride={ride} />
      <RouteCard ride={ride} />
      <RideStatsCard
        metrics={ride.metrics}
        hasAltitude={track?.recording.points.some((point) => point.alt !== null)}
      >
        <WeatherStat
          ride={serverRide ?? { weather: null, endedAt: new Date(ride.endedAtMs).toISOString() }}
        />
      </RideStatsCard>
      {verifiedRide && !verifiedRide.isTopSpeedRanked && (
        <Notice
          icon={Gauge}
          tone="warning"
          title={t("topSpeedUnranked.title")}
          message={t("topSpeedUnranked.message", { topSpeed: formatSpeedLabel(verifiedRide.topSpeedKmh) })}
        />
      )}
      {verifiedRide && <RideRewardsCard ride={verifiedRide} />}
      {track && track.metrics.distanceM > 0 && <ElevationCard track={track} />}
      {track && <SplitsCard splits={track.splits} />}
      <RideDetailsCard ride={ride} serverRide={serverRide} />
      {serverRide?.weather && <WeatherAttribution />}
    </>
  );
}
