import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { Skeleton } from "../../../components/Skeleton";
import { StaleDataNotice } from "../../../components/StaleDataNotice";
import { useProfile, useRider } from "../../../services/useRider";
import { useRefetchOnFocus } from "../../../hooks/useRefetchOnFocus";
import { achievementKeys } from "../../achievements/api/achievements";
import { ProfileBadges } from "../../achievements/components/ProfileBadges";
import { ActivityBell } from "../../activity/components/ActivityBell";
import { riderKeys, useRiderProfile } from "../../follows/api/riders";
import { FollowRequestsNotice } from "../../follows/components/FollowRequestsNotice";
import { FollowCounts } from "../components/FollowCounts";
import { ProfileCard } from "../components/ProfileCard";
import { ProfileChips } from "../components/ProfileChips";
import { ProfileShortcuts } from "../components/ProfileShortcuts";
import { TotalsCard } from "../components/TotalsCard";
import { VisibilityChip, VisibilitySection } from "../components/VisibilitySection";

/** The handle, city and visibility are stored on the phone, so the tab also works when its query fails. */
export function OwnProfileScreen() {
  const { t } = useTranslation("profiles");
  const { queryClient } = useRider();
  const profile = useProfile();
  const query = useRiderProfile(profile.id);
  const details = query.data?.profileDetails;
  useRefetchOnFocus(riderKeys.all);
  useRefetchOnFocus(achievementKeys.all);

  return (
    <Screen>
      <ScreenHeader navigation="none" title={t("profile.title")}>
        <IconButton
          icon={UserPlus}
          accessibilityLabel={t("find.title")}
          onPress={() => router.push("/find-riders")}
        />
        <IconButton
          icon={Settings}
          accessibilityLabel={t("links.settings")}
          onPress={() => router.push("/settings")}
        />
        <ActivityBell />
      </ScreenHeader>
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        <StaleDataNotice query={query} />
        <FollowRequestsNotice direction="incoming" />
        <ProfileCard handle={profile.handle} city={profile.city} scooterModelName={details?.scooterModelName}>
          {query.isPending && <Skeleton heights={[26, 28]} />}
          {query.data && (
            <ProfileChips rider={query.data}>
              <VisibilityChip />
            </ProfileChips>
          )}
          {details && <FollowCounts details={details} isOwnProfile />}
        </ProfileCard>
        <ProfileShortcuts />
        {query.isPending && <Skeleton heights={[146]} />}
        {details && <TotalsCard totals={details.totals} />}
        <VisibilitySection />
        <ProfileBadges profileId={profile.id} />
      </ScrollContent>
    </Screen>
  );
}
