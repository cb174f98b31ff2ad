import type { Ride } from "@kickwatt/core/schemas/ride";
import type { RideVolts } from "@kickwatt/core/schemas/volt";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Card } from "../../../components/Card";
import { Stat } from "../../../components/Stat";
import { useRider } from "../../../services/useRider";
import { formatDuration, joinQuantity } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import { rideKeys } from "../../rides/api/rideKeys";
import { VoltControls } from "../../volts/components/VoltControls";
import { RideOwnerRow } from "./RideOwnerRow";
import { SharedRouteImage } from "./SharedRouteImage";

interface FeedRideCardProps {
  ride: Ride;
  onShowGivers: (ride: RideVolts) => void;
}

export const FeedRideCard = memo(function FeedRideCard({ ride, onShowGivers }: FeedRideCardProps) {
  const { t } = useTranslation(["feed", "common"]);
  const { queryClient } = useRider();
  const { formatDistance, formatSpeed } = useFormatters();
  const distance = formatDistance(ride.distanceM);
  const duration = formatDuration(ride.movingSeconds);
  const topSpeed = formatSpeed(ride.topSpeedKmh);

  function openRide() {
    const queryKey = rideKeys.detail(ride.id);
    // The page opens on this copy, also offline. updatedAt 0 makes it refetch.
    if (!queryClient.getQueryData(queryKey)) queryClient.setQueryData(queryKey, ride, { updatedAt: 0 });
    router.push(`/rides/${ride.id}`);
  }

  return (
    <Card className="gap-2.5">
      <RideOwnerRow ride={ride} />
      <Pressable
        role="button"
        aria-label={t("rideSummary", {
          handle: ride.ownerHandle,
          distance: joinQuantity(distance),
          duration,
          topSpeed: joinQuantity(topSpeed),
        })}
        onPress={openRide}
        className="gap-2.5 active:opacity-70"
      >
        <SharedRouteImage ride={ride} />
        <View className="flex-row gap-2">
          <Stat className="flex-1" label={t("common:metrics.distance")} {...distance} />
          <Stat className="flex-1" label={t("common:metrics.time")} value={duration} />
          <Stat className="flex-1" label={t("common:metrics.topSpeed")} {...topSpeed} />
        </View>
      </Pressable>
      <VoltControls key={ride.id} ride={ride} onShowGivers={onShowGivers} />
    </Card>
  );
});
