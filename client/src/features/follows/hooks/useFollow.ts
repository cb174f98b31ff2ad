import type { FollowState } from "@kickwatt/core/schemas/follow";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "../../../api/ApiClient";
import { showErrorToast, showToast } from "../../../components/showToast";
import { useHaptics } from "../../../services/useHaptics";
import { useSetFollow } from "../api/follows";

/** The state of a follow button. followState is the server's answer to the last tap until a refetch changes queriedState. */
export function useFollow(profileId: string, queriedState: FollowState) {
  const { t } = useTranslation("profiles");
  const playHaptic = useHaptics();
  const mutation = useSetFollow(profileId);
  const [responseState, setResponseState] = useState<FollowState | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    setResponseState(null);
    if (queriedState === "none") setIsConfirming(false);
  }, [queriedState]);

  function showFollowError(error: Error) {
    if (hasErrorCode(error, "not_found")) {
      showToast(t("follow.refused"), { icon: CircleAlert, tone: "error" });
    } else showErrorToast(error);
  }

  function setFollow(shouldFollow: boolean) {
    setIsConfirming(false);
    playHaptic("selection");
    mutation.mutateAsync(shouldFollow).then(setResponseState, showFollowError);
  }

  const followState = responseState ?? queriedState;
  return {
    followState,
    isSaving: mutation.isPending,
    isConfirming,
    /** Follows at once. Ending a follow or a request asks for confirmation first. */
    toggleFollow: () => (followState === "none" ? setFollow(true) : setIsConfirming(true)),
    confirmUnfollow: () => setFollow(false),
    cancelUnfollow: () => setIsConfirming(false),
  };
}
