import { useLocalSearchParams } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "../../../api/ApiClient";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { useRiderRides } from "../../feed/api/feed";
import { FeedRideList } from "../../feed/components/FeedRideList";
import { useRiderProfile } from "../../follows/api/riders";

/** All of another rider's rides inside that rider's history window. */
export function RiderRidesScreen() {
  const { t } = useTranslation("profiles");
  const { id } = useLocalSearchParams<{ id: string }>();
  const handle = useRiderProfile(id).data?.handle;
  const query = useRiderRides(id);
  return (
    <Screen>
      <ScreenHeader title={t("links.rides")} subtitle={handle} />
      {hasErrorCode(query.error, "not_found") ? (
        <EmptyState
          icon={Lock}
          tone="onSurfaceVariant"
          title={t("profile.refusedRidesTitle")}
          message={t("profile.refusedRidesMessage")}
        />
      ) : (
        <FeedRideList
          query={query}
          emptyState={
            <EmptyState
              icon={Route}
              title={t("profile.noRidesTitle")}
              message={t("profile.noRidesMessage")}
            />
          }
        />
      )}
    </Screen>
  );
}
