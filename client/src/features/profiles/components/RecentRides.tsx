import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ErrorState } from "../../../components/ErrorState";
import { SectionHeader } from "../../../components/SectionHeader";
import { useRecentRides } from "../../feed/api/feed";
import { FeedCardSkeleton } from "../../feed/components/FeedCardSkeleton";
import { FeedRideCard } from "../../feed/components/FeedRideCard";
import { useVoltsSheet } from "../../volts/hooks/useVoltsSheet";
import { NoRecentRidesCard } from "./NoRecentRidesCard";

/** Another rider's latest rides. The profile around it shows the offline notice. */
export function RecentRides({ profileId, isFollowed }: { profileId: string; isFollowed: boolean }) {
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
        <FeedRideCard key={ride.id} ride={ride} isOwnerFollowed={isFollowed} onShowGivers={openVoltsSheet} />
      ))}
      {page?.items.length === 0 && <NoRecentRidesCard />}
      {voltsSheet}
    </>
  );
}
