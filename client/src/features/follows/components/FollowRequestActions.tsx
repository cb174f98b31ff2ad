import type { AcceptFollowerRequest, FollowResponse } from "@kickwatt/core/schemas/follow";
import Check from "lucide-react-native/icons/check";
import Info from "lucide-react-native/icons/info";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { hasErrorCode } from "../../../api/ApiClient";
import { Chip, ChipButton } from "../../../components/Chip";
import { IconButton } from "../../../components/IconButton";
import { showErrorToast, showToast } from "../../../components/showToast";
import { useProfile, useRider } from "../../../services/useRider";
import { useHaptics } from "../../../services/useHaptics";
import { useAcceptFollower, useDeclineRequest } from "../api/follows";
import { AcceptWhilePrivateSheet } from "./AcceptWhilePrivateSheet";

interface FollowRequestActionsProps {
  profileId: string;
  handle: string;
}

function RequestButtons({ profileId, handle }: FollowRequestActionsProps) {
  const { t } = useTranslation("profiles");
  const { queryClient } = useRider();
  const isPrivate = useProfile().visibility === "private";
  const playHaptic = useHaptics();
  const acceptMutation = useAcceptFollower(profileId);
  const declineMutation = useDeclineRequest(profileId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSaving = acceptMutation.isPending || declineMutation.isPending;

  function handleAcceptSuccess() {
    playHaptic("success");
    showToast(t("request.acceptedToast", { handle }));
  }

  function handleAcceptError(error: Error) {
    if (!hasErrorCode(error, "not_found")) return showErrorToast(error);
    showToast(t("request.withdrawn", { handle }), { icon: Info, tone: "onSurfaceVariant" });
    void queryClient.invalidateQueries();
  }

  function acceptRequest(request: AcceptFollowerRequest) {
    setIsSheetOpen(false);
    acceptMutation.mutateAsync(request).then(handleAcceptSuccess, handleAcceptError);
  }

  function handleDeclineSuccess({ followState }: FollowResponse) {
    if (followState !== "accepted") return;
    showToast(t("request.alreadyAccepted", { handle }), { icon: Info, tone: "onSurfaceVariant" });
  }

  function declineRequest() {
    if (!isSaving) declineMutation.mutateAsync().then(handleDeclineSuccess, showErrorToast);
  }

  const followState = (acceptMutation.data ?? declineMutation.data)?.followState;
  if (followState === "accepted") return <Chip icon={Check} label={t("request.accepted")} />;
  if (followState === "none") return <Chip tone="onSurfaceVariant" label={t("request.declined")} />;

  return (
    <View className="-mr-2 flex-row items-center">
      <ChipButton
        tone={isSaving ? "onSurfaceVariant" : "primary"}
        label={t("request.accept")}
        accessibilityLabel={t("request.acceptDescription", { handle })}
        isDisabled={isSaving}
        onPress={() => (isPrivate ? setIsSheetOpen(true) : acceptRequest({ shouldShareRides: false }))}
      />
      <IconButton
        icon={X}
        accessibilityLabel={t("request.declineDescription", { handle })}
        onPress={declineRequest}
      />
      {isSheetOpen && (
        <AcceptWhilePrivateSheet
          handle={handle}
          onAccept={acceptRequest}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

/** The Accept chip and the decline button of a follow request. */
export function FollowRequestActions(props: FollowRequestActionsProps) {
  // The key discards the answer when FlashList recycles the row for another rider.
  return <RequestButtons key={props.profileId} {...props} />;
}
