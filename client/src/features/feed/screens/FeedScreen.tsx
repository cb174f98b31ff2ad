import { router } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { EmptyState } from "../../../components/EmptyState";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { useRefetchOnFocus } from "../../../hooks/useRefetchOnFocus";
import { ActivityBell } from "../../activity/components/ActivityBell";
import { FollowRequestsNotice } from "../../follows/components/FollowRequestsNotice";
import { SuggestedRiders } from "../../follows/components/SuggestedRiders";
import { feedKeys, useFeed } from "../api/feed";
import { FeedRideList } from "../components/FeedRideList";

function openRiderSearch() {
  router.push("/find-riders");
}

export function FeedScreen() {
  const { t } = useTranslation("feed");
  const query = useFeed();
  useRefetchOnFocus(feedKeys.feed);
  return (
    <Screen>
      <ScreenHeader title={t("title")} navigation="none">
        <IconButton icon={UserPlus} accessibilityLabel={t("searchRiders")} onPress={openRiderSearch} />
        <ActivityBell />
      </ScreenHeader>
      <FeedRideList
        query={query}
        areOwnersFollowed
        emptyState={
          <>
            <FollowRequestsNotice direction="outgoing" />
            <EmptyState
              icon={Users}
              title={t("empty.title")}
              message={t("empty.message")}
              action={{ label: t("findRiders"), icon: UserPlus, onPress: openRiderSearch }}
            />
            <SuggestedRiders />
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
