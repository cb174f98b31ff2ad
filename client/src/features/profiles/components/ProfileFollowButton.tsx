import type { RiderProfile } from "@kickwatt/core/schemas/rider";
import Clock from "lucide-react-native/icons/clock";
import UserCheck from "lucide-react-native/icons/user-check";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { getFollowLabelKey } from "../../follows/core/followLabel";
import { useFollow } from "../../follows/hooks/useFollow";

const STATE_ICONS = { none: UserPlus, pending: Clock, accepted: UserCheck };

/** The main action of another rider's profile. */
export function ProfileFollowButton({ rider }: { rider: RiderProfile }) {
  const { t } = useTranslation("profiles");
  const { followState, isSaving, isConfirming, toggleFollow, confirmUnfollow, cancelUnfollow } = useFollow(
    rider.id,
    rider.followState,
  );
  const { handle } = rider;
  const labelKey = getFollowLabelKey(followState, rider.followerState === "accepted");
  const needsRequest = labelKey === "none" && rider.profileDetails === null;

  return (
    <>
      <Button
        variant={followState === "none" ? "primary" : "secondary"}
        icon={STATE_ICONS[followState]}
        label={needsRequest ? t("follow.request") : t(`follow.${labelKey}.label`)}
        isLoading={isSaving}
        onPress={toggleFollow}
      />
      {isConfirming && followState !== "none" && (
        <ConfirmSheet
          title={t(`endFollow.${followState}.title`, { handle })}
          message={t(`endFollow.${followState}.message`, { handle })}
          confirmLabel={t(`endFollow.${followState}.label`)}
          cancelLabel={t(`endFollow.${followState}.keep`)}
          onConfirm={confirmUnfollow}
          onCancel={cancelUnfollow}
        />
      )}
    </>
  );
}
