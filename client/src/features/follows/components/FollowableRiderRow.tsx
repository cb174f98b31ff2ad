import type { RiderSummary } from "@kickwatt/core/schemas/follow";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { FollowButton } from "./FollowButton";
import { RiderRow } from "./RiderRow";

interface FollowableRiderRowProps {
  rider: RiderSummary;
  /** Defaults to "Follows you" for a follower. */
  subtitle?: string;
}

/** A RiderRow with a FollowButton. children come after the button. */
export function FollowableRiderRow({
  rider,
  subtitle,
  children,
}: PropsWithChildren<FollowableRiderRowProps>) {
  const { t } = useTranslation("profiles");
  const isFollower = rider.followerState === "accepted";
  return (
    <RiderRow rider={rider} subtitle={subtitle ?? (isFollower ? t("followsYou") : undefined)}>
      <FollowButton
        profileId={rider.id}
        handle={rider.handle}
        followState={rider.followState}
        isFollower={isFollower}
      />
      {children}
    </RiderRow>
  );
}
