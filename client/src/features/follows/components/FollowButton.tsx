import type { FollowState } from "@kickwatt/core/schemas/follow";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip, ChipButton } from "../../../components/Chip";
import { IconButton } from "../../../components/IconButton";
import { useRider } from "../../../services/useRider";
import { getFollowLabelKey } from "../core/followLabel";
import { useFollow } from "../hooks/useFollow";

interface FollowButtonProps {
  profileId: string;
  handle: string;
  followState: FollowState;
  /** Labels the button "Follow back". */
  isFollower?: boolean;
}

function FollowChip({ profileId, handle, followState: queriedState, isFollower = false }: FollowButtonProps) {
  const { t } = useTranslation(["profiles", "common"]);
  const { followState, isSaving, isConfirming, toggleFollow, confirmUnfollow, cancelUnfollow } = useFollow(
    profileId,
    queriedState,
  );

  // The confirmation is inline, because the row can be inside a Sheet.
  if (isConfirming && followState !== "none") {
    return (
      <View className="-mr-2 flex-row items-center">
        <ChipButton
          tone="error"
          label={t(`endFollow.${followState}.label`)}
          accessibilityLabel={t(`endFollow.${followState}.description`, { handle })}
          onPress={confirmUnfollow}
        />
        <IconButton icon={X} accessibilityLabel={t("common:cancel")} onPress={cancelUnfollow} />
      </View>
    );
  }

  const labelKey = getFollowLabelKey(followState, isFollower);
  return (
    <ChipButton
      tone={followState === "none" && !isSaving ? "primary" : "onSurfaceVariant"}
      label={t(`follow.${labelKey}.label`)}
      accessibilityLabel={t(`follow.${labelKey}.description`, { handle })}
      isDisabled={isSaving}
      onPress={toggleFollow}
    />
  );
}

/** The Follow / Requested / Following chip of a list row. */
export function FollowButton(props: FollowButtonProps) {
  const { t } = useTranslation("profiles");
  const isOwnProfile = useRider().profileId === props.profileId;
  // The key discards the chip's state when FlashList recycles the row for another rider.
  return isOwnProfile ? (
    <Chip tone="onSurfaceVariant" label={t("you")} />
  ) : (
    <FollowChip key={props.profileId} {...props} />
  );
}
