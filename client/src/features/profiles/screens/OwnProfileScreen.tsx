import { router } from "expo-router";
import Award from "lucide-react-native/icons/award";
import ScooterIcon from "lucide-react-native/icons/scooter";
import Settings from "lucide-react-native/icons/settings";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { IconButton } from "../../../components/IconButton";
import { ListRow } from "../../../components/ListRow";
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
import { OwnRecentRides } from "../components/OwnRecentRides";
import { ProfileCard } from "../components/ProfileCard";
import { SeasonRank } from "../components/SeasonRank";
import { TotalsCard } from "../components/TotalsCard";
import { VisibilityToggle } from "../components/VisibilityToggle";
import { useInviteAction } from "../hooks/useInviteAction";

/** The handle, city and visibility are stored on the phone, so the tab also works when its query fails. */
export function OwnProfileScreen() {
  const { t } = useTranslation("profiles");
  const { queryClient } = useRider();
  const profile = useProfile();
  const query = useRiderProfile(profile.id);
  const details = query.data?.profileDetails;
  const inviteAction = useInviteAction();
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
          {query.data && <SeasonRank rank={query.data.seasonRank} />}
          <VisibilityToggle />
          {details && <FollowCounts details={details} isOwnProfile />}
          <View className="flex-row flex-wrap gap-2">
            <Button {...inviteAction} className="grow" />
            <Button
              variant="secondary"
              icon={ScooterIcon}
              label={t("links.garage")}
              onPress={() => router.push("/garage")}
              className="grow"
            />
          </View>
        </ProfileCard>
        {query.isPending && <Skeleton heights={[146]} />}
        {details && <TotalsCard totals={details.totals} />}
        <OwnRecentRides />
        <ProfileBadges profileId={profile.id} />
        <Card className="py-2">
          <ListRow
            leading={<HexagonIcon icon={Award} size={40} />}
            title={t("links.achievements")}
            onPress={() => router.push("/achievements")}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
