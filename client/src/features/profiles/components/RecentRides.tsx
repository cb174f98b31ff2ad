import { router } from "expo-router";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { ErrorState } from "../../../components/ErrorState";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { ListRow } from "../../../components/ListRow";
import { SectionHeader } from "../../../components/SectionHeader";
import { useRecentRides } from "../../feed/api/feed";
import { FeedCardSkeleton } from "../../feed/components/FeedCardSkeleton";
import { FeedRideCard } from "../../feed/components/FeedRideCard";
import { useVoltsSheet } from "../../volts/hooks/useVoltsSheet";

/** Another rider's latest rides. The profile around it shows the offline notice. */
export function RecentRides({ profileId }: { profileId: string }) {
  const { t } = useTranslation("profiles");
  const { data: page, error, isPending, refetch } = useRecentRides(profileId);
  const { voltsSheet, openVoltsSheet } = useVoltsSheet();
  const allRidesAction = {
    label: t("profile.allRides"),
    onPress: () => router.push(`/riders/${profileId}/rides`),
  };
  return (
    <>
      <SectionHeader
        title={t("profile.recentRides")}
        action={page?.nextCursor ? allRidesAction : undefined}
      />
      {isPending && <FeedCardSkeleton />}
      {!page && error && <ErrorState error={error} onRetry={refetch} />}
      {page?.items.map((ride) => (
        <FeedRideCard key={ride.id} ride={ride} onShowGivers={openVoltsSheet} />
      ))}
      {page?.items.length === 0 && (
        <Card>
          <ListRow
            leading={<HexagonIcon icon={Route} size={48} />}
            title={t("profile.noRidesTitle")}
            subtitle={t("profile.noRidesMessage")}
          />
        </Card>
      )}
      {voltsSheet}
    </>
  );
}
