import { useLocalSearchParams } from "expo-router";
import RouteOff from "lucide-react-native/icons/route-off";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { ErrorState } from "../../../components/ErrorState";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { Skeleton } from "../../../components/Skeleton";
import type { RideSummary } from "../../../services/localRides/localRide";
import { useFormatters } from "../../../services/useFormatters";
import { useRideTrack } from "../api/rideTrack";
import { RouteLegendBar } from "../components/RouteLegendBar";
import { RouteMap } from "../components/RouteMap";
import { hasRoute } from "../core/routeShapes";
import { useRideLookup } from "../hooks/useRideLookup";
import { RideFallbackScreen } from "./RideFallbackScreen";

function RouteMapContent({ ride }: { ride: RideSummary }) {
  const { t } = useTranslation("rides");
  const { data: track, error, refetch } = useRideTrack(ride);
  if (!hasRoute(ride, track)) {
    return <EmptyState icon={RouteOff} tone="onSurfaceVariant" title={t("map.noRoute")} />;
  }
  if (!track) {
    return (
      <ScrollContent>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton heights={[420]} />}
      </ScrollContent>
    );
  }
  return (
    <>
      <RouteMap track={track} mode="interactive" />
      <RouteLegendBar track={track} />
    </>
  );
}

export function RouteMapScreen() {
  const { t } = useTranslation("rides");
  const { formatDayAndTime, formatDistanceLabel } = useFormatters();
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useRideLookup(id);
  if (lookup.status !== "own") return <RideFallbackScreen title={t("map.title")} lookup={lookup} />;

  const { ride } = lookup;
  return (
    <Screen>
      <ScreenHeader
        title={t("map.title")}
        subtitle={`${formatDayAndTime(ride.startedAtMs)} · ${formatDistanceLabel(ride.metrics.distanceM)}`}
      />
      <RouteMapContent ride={ride} />
    </Screen>
  );
}
