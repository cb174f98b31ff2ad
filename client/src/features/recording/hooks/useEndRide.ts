import { useMutation } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { navigateBack } from "../../../components/navigateBack";
import { showToast } from "../../../components/showToast";
import { useHaptics } from "../../../services/useHaptics";
import type { FinishChoices } from "../core/finishChoices";
import { useRecorder } from "./useRecorder";

/** The two ways to end the running ride. Each leaves the Ride screen when it succeeds. */
export function useEndRide() {
  const { t } = useTranslation("recording");
  const recorder = useRecorder();
  const playEffect = useHaptics();
  const isFocused = useIsFocused();
  const save = useMutation({
    mutationFn: (choices: FinishChoices) => recorder.finishRide(choices),
    onSuccess: () => playEffect("success"),
  });
  const discard = useMutation({
    mutationFn: () => recorder.discardRide(),
    onSuccess: () => showToast(t("finishSheet.discarded"), { icon: Trash, tone: "silver" }),
  });
  const hasEnded = save.isSuccess || discard.isSuccess;
  const { data: savedRideId, reset: resetSave } = save;
  const { reset: resetDiscard } = discard;

  // A start link can cover this screen while the ride ends, and return to it with or without a new ride.
  useEffect(() => {
    if (!hasEnded || !isFocused) return;
    if (recorder.store.getState().ride) {
      resetSave();
      resetDiscard();
    } else if (savedRideId) router.replace(`/rides/${savedRideId}`);
    else navigateBack();
  }, [hasEnded, isFocused, recorder, savedRideId, resetSave, resetDiscard]);

  return { save, discard, isEnding: hasEnded || save.isPending || discard.isPending };
}

export type EndRideActions = Pick<ReturnType<typeof useEndRide>, "save" | "discard">;
