import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { PressableCard } from "../../../components/Card";
import { Figure } from "../../../components/Figure";
import { RouteThumbnail } from "../../../components/map/RouteThumbnail";
import { formatDuration, joinQuantity } from "../../../format/quantities";
import type { RideSummary } from "../../../services/localRides/localRide";
import { useFormatters } from "../../../services/useFormatters";
import { UploadStatusChip } from "./UploadStatusChip";

export function RideRow({ ride }: { ride: RideSummary }) {
  const { t } = useTranslation("rides");
  const { formatDistance, formatSpeedLabel, formatDayAndTime } = useFormatters();
  const { distanceM, movingSeconds, avgSpeedKmh } = ride.metrics;
  const startLabel = formatDayAndTime(ride.startedAtMs);
  const distance = ride.isUploadingFromOtherDevice ? { value: "–" } : formatDistance(distanceM);

  return (
    <PressableCard
      accessibilityLabel={`${joinQuantity(distance)}, ${startLabel}, ${t(`status.${ride.status}`)}`}
      onPress={() => router.push(`/rides/${ride.id}`)}
      className="flex-row items-center gap-3"
    >
      <View className="-my-1 -ml-1 w-24">
        <RouteThumbnail trimmedPolyline={ride.trimmedPolyline} width={108} height={84} />
      </View>
      <View className="flex-1">
        <View className="mb-0.5 flex-row flex-wrap items-start justify-between gap-x-2">
          <Figure {...distance} />
          <UploadStatusChip status={ride.status} hasIcon={false} />
        </View>
        <AppText variant="caption">{startLabel}</AppText>
        <AppText variant="caption">
          {ride.isUploadingFromOtherDevice
            ? t("uploadingElsewhere.title")
            : `${formatDuration(movingSeconds)} · ${formatSpeedLabel(avgSpeedKmh)}`}
        </AppText>
      </View>
    </PressableCard>
  );
}
