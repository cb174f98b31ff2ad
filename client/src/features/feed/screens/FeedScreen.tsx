import { router } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { flattenPages } from "../../../api/paging";
import { AppText } from "../../../components/AppText";
import { EmptyState } from "../../../components/EmptyState";
import { IconButton } from "../../../components/IconButton";
import { PagedList } from "../../../components/PagedList";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { Skeleton } from "../../../components/Skeleton";
import { ActivityBell } from "../../activity/components/ActivityBell";
import { PendingRequestsNotice } from "../../profiles/components/PendingRequestsNotice";
import { useFeed } from "../api/feed";
import { FeedRideCard } from "../components/FeedRideCard";

const CARD_HEIGHT = 322;

function openRiderSearch() {
  router.push("/find-riders");
}

export function FeedScreen() {
  const { t } = useTranslation("feed");
  const query = useFeed();
  return (
    <Screen>
      <ScreenHeader title={t("title")} navigation="none">
        <IconButton
          icon={UserPlus}
          color="onSurfaceVariant"
          accessibilityLabel={t("searchRiders")}
          onPress={openRiderSearch}
        />
        <ActivityBell />
      </ScreenHeader>
      <PagedList
        query={query}
        items={flattenPages(query.data)}
        keyExtractor={(ride) => ride.id}
        renderItem={(ride) => <FeedRideCard ride={ride} />}
        skeleton={<Skeleton heights={[CARD_HEIGHT, CARD_HEIGHT]} />}
        emptyState={
          <>
            <PendingRequestsNotice />
            <EmptyState
              icon={Users}
              title={t("empty.title")}
              message={t("empty.message")}
              action={{ label: t("findRiders"), icon: UserPlus, onPress: openRiderSearch }}
            />
          </>
        }
        footer={
          <AppText variant="caption" className="py-3 text-center">
            {t("endOfFeed")}
          </AppText>
        }
      />
    </Screen>
  );
}
