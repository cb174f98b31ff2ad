import { useLocalSearchParams } from "expo-router";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { flattenPages } from "../../../api/paging";
import { EmptyState } from "../../../components/EmptyState";
import { PagedList } from "../../../components/PagedList";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { Skeleton } from "../../../components/Skeleton";
import { FeedRideCard } from "../../feed/components/FeedRideCard";
import { useRiderProfile, useRiderRides } from "../api/riders";

/** All of another rider's rides inside that rider's history window. */
export function RiderRidesScreen() {
  const { t } = useTranslation("profiles");
  const { id } = useLocalSearchParams<{ id: string }>();
  const handle = useRiderProfile(id).data?.handle;
  const query = useRiderRides(id);
  return (
    <Screen>
      <ScreenHeader title={t("links.rides")} subtitle={handle} />
      <PagedList
        query={query}
        items={flattenPages(query.data)}
        keyExtractor={(ride) => ride.id}
        renderItem={(ride) => <FeedRideCard ride={ride} />}
        skeleton={<Skeleton heights={[300, 300]} />}
        emptyState={
          <EmptyState icon={Route} title={t("profile.noRidesTitle")} message={t("profile.noRidesMessage")} />
        }
      />
    </Screen>
  );
}
