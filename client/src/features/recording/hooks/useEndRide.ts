import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/showToast";
import { useHaptics } from "../../../services/useHaptics";
import { navigateBack } from "../../../components/navigateBack";
import { useRecorder } from "./useRecorder";

/** The two ways to end the running ride. Each leaves the Ride screen when it succeeds. */
export function useEndRide() {
  const { t } = useTranslation("recording");
  const recorder = useRecorder();
  const playEffect = useHaptics();
  const save = useMutation({
    mutationFn: () => recorder.finishRide(),
    onSuccess: (rideId) => {
      playEffect("success");
      router.replace(rideId ? `/rides/${rideId}` : "/");
    },
  });
  const discard = useMutation({
    mutationFn: () => recorder.discardRide(),
    onSuccess: () => {
      navigateBack();
      showToast(t("finishSheet.discarded"), { icon: Trash, tone: "silver" });
    },
  });
  return {
    save,
    discard,
    isEnding: [save, discard].some(({ isPending, isSuccess }) => isPending || isSuccess),
  };
}

export type EndRideActions = ReturnType<typeof useEndRide>;
