import type { RiderProfile } from "@kickwatt/core/schemas/rider";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Chip } from "../../../components/Chip";
import { useRider } from "../../../services/useRider";
import { ProfileBadges } from "../../achievements/components/ProfileBadges";
import { FollowCounts } from "./FollowCounts";
import { FollowRequestActions } from "../../follows/components/FollowRequestActions";
import { HiddenProfileState } from "./HiddenProfileState";
import { OwnRecentRides } from "./OwnRecentRides";
import { ProfileCard } from "./ProfileCard";
import { ProfileFollowButton } from "./ProfileFollowButton";
import { RecentRides } from "./RecentRides";
import { SeasonRank } from "./SeasonRank";
import { TotalsCard } from "./TotalsCard";

export function RiderProfileContent({ rider }: { rider: RiderProfile }) {
  const { t } = useTranslation("profiles");
  const { id, handle, profileDetails } = rider;
  const isOwnProfile = useRider().profileId === id;
  return (
    <>
      {rider.followerState === "pending" && (
        <Card className="flex-row items-center gap-2 py-2">
          <AppText variant="strong" className="flex-1">
            {t("request.wantsToFollow", { handle })}
          </AppText>
          <FollowRequestActions profileId={id} handle={handle} />
        </Card>
      )}
      <ProfileCard
        handle={handle}
        city={profileDetails?.city}
        scooterModelName={profileDetails?.scooterModelName}
      >
        <SeasonRank rank={rider.seasonRank} />
        {rider.followerState === "accepted" && (
          <View className="-mt-1 self-center">
            <Chip tone="onSurfaceVariant" label={t("followsYou")} />
          </View>
        )}
        {profileDetails && <FollowCounts details={profileDetails} isOwnProfile={isOwnProfile} />}
        {!isOwnProfile && !rider.isBlocked && <ProfileFollowButton rider={rider} />}
      </ProfileCard>
      {profileDetails ? (
        <>
          <TotalsCard totals={profileDetails.totals} />
          {isOwnProfile ? (
            <OwnRecentRides />
          ) : (
            <RecentRides profileId={id} isFollowed={rider.followState === "accepted"} />
          )}
          <ProfileBadges profileId={id} />
        </>
      ) : (
        <HiddenProfileState rider={rider} />
      )}
    </>
  );
}
