import type { Ride } from "@kickwatt/core/schemas/ride";
import type { RideVolts } from "@kickwatt/core/schemas/volt";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { RouteThumbnail } from "../../../components/map/RouteThumbnail";
import { Stat } from "../../../components/Stat";
import { useRider } from "../../../services/useRider";
import { formatDurationLabel, formatDurationQuantity, joinQuantity } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import { useRideTitleFormatter } from "../../../services/useRideTitleFormatter";
import { rideKeys } from "../../rides/api/rideKeys";
import { HighlightLine } from "../../rides/highlights/components/HighlightLine";
import { VoltControls } from "../../volts/components/VoltControls";
import { VoltTapArea } from "../../volts/components/VoltTapArea";
import { MissingRouteNote } from "./MissingRouteNote";
import { RideOwnerRow } from "./RideOwnerRow";

interface FeedRideCardProps {
  ride: Ride;
  isOwnerFollowed?: boolean;
  onShowGivers: (ride: RideVolts) => void;
}

export const FeedRideCard = memo(function FeedRideCard({
  ride,
  isOwnerFollowed,
  onShowGivers,
}: FeedRideCardProps) {
  const { t } = useTranslation(["feed", "common"]);
  const { queryClient } = useRider();
  const { formatDistance, formatSpeed } = useFormatters();
  const formatRideTitle = useRideTitleFormatter();
  const distance = formatDistance(ride.distanceM);
  const topSpeed = formatSpeed(ride.topSpeedKmh);

  function openRide() {
    const queryKey = rideKeys.detail(ride.id);
    // The page opens on this copy, also offline. updatedAt 0 makes it refetch.
    if (!queryClient.getQueryData(queryKey)) queryClient.setQueryData(queryKey, ride, { updatedAt: 0 });
    router.push(`/rides/${ride.id}`);
  }

  return (
    <Card className="gap-2">
      <RideOwnerRow ride={ride} />
      <Pressable role="link" onPress={openRide} className="gap-1.5 active:opacity-70">
        <AppText variant="heading">{formatRideTitle(ride.title, ride.startedAt)}</AppText>
        <HighlightLine ride={ride} />
      </Pressable>
      {ride.trimmedPolyline !== null && (
        <VoltTapArea key={`route:${ride.id}`} ride={ride} onSingleTap={openRide}>
          <RouteThumbnail trimmedPolyline={ride.trimmedPolyline} width={324} height={120} />
        </VoltTapArea>
      )}
      <Pressable
        role="button"
        aria-label={t("rideSummary", {
          handle: ride.ownerHandle,
          distance: joinQuantity(distance),
          duration: formatDurationLabel(ride.movingSeconds),
          topSpeed: joinQuantity(topSpeed),
        })}
        onPress={openRide}
        className="flex-row gap-2 active:opacity-70"
      >
        <Stat className="flex-1" label={t("common:metrics.distance")} {...distance} />
        <Stat
          className="flex-1"
          label={t("common:metrics.time")}
          {...formatDurationQuantity(ride.movingSeconds)}
        />
        <Stat className="flex-1" label={t("common:metrics.topSpeed")} {...topSpeed} />
      </Pressable>
      <VoltControls
        key={ride.id}
        ride={ride}
        onShowGivers={onShowGivers}
        note={<MissingRouteNote ride={ride} isOwnerFollowed={isOwnerFollowed} />}
      />
    </Card>
  );
});
