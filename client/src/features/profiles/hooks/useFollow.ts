import type { FollowState } from "@kickwatt/core/schemas/follow";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "../../../api/ApiClient";
import { showErrorToast, showToast } from "../../../components/showToast";
import { useHaptics } from "../../../hooks/useHaptics";
import { useSetFollow } from "../api/follows";

/** followState is the server's last answer to setFollow until a refetch changes queriedState. */
export function useFollow(profileId: string, queriedState: FollowState) {
  const { t } = useTranslation("profiles");
  const playHaptic = useHaptics();
  const mutation = useSetFollow(profileId);
  const [answeredState, setAnsweredState] = useState<FollowState | null>(null);

  useEffect(() => setAnsweredState(null), [queriedState]);

  function showFollowError(error: Error) {
    if (hasErrorCode(error, "not_found"))
      showToast(t("follow.refused"), { icon: CircleAlert, tone: "error" });
    else showErrorToast(error);
  }

  function setFollow(shouldFollow: boolean) {
    playHaptic("selection");
    mutation.mutateAsync(shouldFollow).then(setAnsweredState, showFollowError);
  }

  return { followState: answeredState ?? queriedState, isSaving: mutation.isPending, setFollow };
}
