import { useMutation } from "@tanstack/react-query";
import { router, useIsFocused, useNavigation } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/showToast";
import { useHaptics } from "../../../services/useHaptics";
import type { FinishChoices } from "../core/finishChoices";
import { useRecorder } from "./useRecorder";

/** The two ways to end the running ride. Each leaves the Ride screen when it succeeds. */
export function useEndRide() {
  const { t } = useTranslation("recording");
  const recorder = useRecorder();
  const playEffect = useHaptics();
  const navigation = useNavigation();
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
  // router.back would be queued behind such a link, and close it instead of this screen.
  useEffect(() => {
    if (!hasEnded || !isFocused || !navigation.isFocused()) return;
    if (recorder.store.getState().ride) {
      resetSave();
      resetDiscard();
    } else if (savedRideId) router.replace(`/rides/${savedRideId}`);
    else if (navigation.canGoBack()) navigation.goBack();
    else router.replace("/");
  }, [hasEnded, isFocused, navigation, recorder, savedRideId, resetSave, resetDiscard]);

  return { save, discard, isEnding: hasEnded || save.isPending || discard.isPending };
}

export type EndRideActions = Pick<ReturnType<typeof useEndRide>, "save" | "discard">;
