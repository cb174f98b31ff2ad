import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ErrorState } from "../../../components/ErrorState";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { Skeleton } from "../../../components/Skeleton";
import { useFormatters } from "../../../format/useFormatters";
import { useLocalRide } from "../api/localRides";
import { useServerRide } from "../api/rides";
import { RideStatsCard } from "../components/RideStatsCard";
import { RouteMap } from "../components/RouteMap";
import { UploadStatusChip } from "../components/UploadStatusChip";
import { UploadStatusNotice } from "../components/UploadStatusNotice";
import { getTimeOfDay, mergeRides } from "../core/rideSummary";

export function RideReportScreen() {
  const { t } = useTranslation("rides");
  const { id } = useLocalSearchParams<{ id: string }>();
  const { formatDayAndTime } = useFormatters();
  const localRide = useLocalRide(id);
  const serverRide = useServerRide(id, {
    isEnabled: !localRide.isPending && localRide.data?.status !== "pending",
  });
  const [ride] = mergeRides(localRide.data ? [localRide.data] : [], serverRide.data ? [serverRide.data] : []);

  if (!ride) {
    return (
      <Screen>
        <ScreenHeader title={t("report")} />
        <ScrollContent>
          {serverRide.error ? (
            <ErrorState error={serverRide.error} onRetry={serverRide.refetch} />
          ) : (
            <Skeleton heights={[200, 132]} />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(`title.${getTimeOfDay(ride.startedAtMs)}`)}
        subtitle={formatDayAndTime(ride.startedAtMs)}
      >
        <View className="pr-2">
          <UploadStatusChip status={ride.status} />
        </View>
      </ScreenHeader>
      <ScrollContent>
        <UploadStatusNotice ride={ride} />
        <RouteMap ride={ride} />
        <RideStatsCard metrics={ride.metrics} />
      </ScrollContent>
    </Screen>
  );
}
