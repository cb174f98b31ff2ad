import ChartSpline from "lucide-react-native/icons/chart-spline";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../../components/EmptyState";
import { ErrorState } from "../../../../components/ErrorState";
import { Skeleton } from "../../../../components/Skeleton";
import type { RideSummary } from "../../../../services/localRides/localRide";
import { useIsPro } from "../../../../services/pro/useIsPro";
import { useRideTrack } from "../../api/rideTrack";
import { RouteCard } from "../../components/RouteCard";
import { AccelerationCard } from "./AccelerationCard";
import { AnalyticsUpsell } from "./AnalyticsUpsell";
import { SpeedProfileCard } from "./SpeedProfileCard";
import { SpeedZonesCard } from "./SpeedZonesCard";
import { SteepestClimbCard } from "./SteepestClimbCard";
import { SustainedSpeedCard } from "./SustainedSpeedCard";

/** The Analytics tab of the ride report. */
export function RideAnalytics({ ride }: { ride: RideSummary }) {
  const { t } = useTranslation("analytics");
  const isPro = useIsPro();
  const { data: track, error, refetch } = useRideTrack(ride);

  if (!isPro) return <AnalyticsUpsell />;
  if (!track) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton heights={[240, 280]} />;
  }
  if (track.measuredDistanceM === 0 || track.metrics.topSpeedKmh === 0) {
    return (
      <EmptyState
        icon={ChartSpline}
        tone="onSurfaceVariant"
        title={t("empty.title")}
        message={t("empty.message")}
      />
    );
  }
  return (
    <>
      <RouteCard ride={ride} />
      <SpeedProfileCard track={track} />
      <AccelerationCard track={track} />
      <SpeedZonesCard track={track} />
      <SustainedSpeedCard track={track} />
      <SteepestClimbCard track={track} />
    </>
  );
}
