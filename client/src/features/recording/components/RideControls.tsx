import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { showErrorToast } from "../../../components/showToast";
import { useServices } from "../../../composition/useServices";
import { useLiveRide } from "../hooks/useLiveRide";

export function RideControls() {
  const { t } = useTranslation("recording");
  const { recorder } = useServices();
  const isPaused = useLiveRide((ride) => ride.state === "manualPause");
  const finish = useMutation({
    mutationFn: () => recorder.finishRide(),
    onSuccess: (rideId) => router.replace(rideId ? `/rides/${rideId}` : "/"),
    onError: showErrorToast,
  });

  return (
    <View className="flex-row gap-3">
      <Button
        variant="secondary"
        size="large"
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? "resume" : "pause")}
        onPress={() => recorder.setManuallyPaused(!isPaused).catch(showErrorToast)}
        className="flex-1"
      />
      <Button
        size="large"
        icon={Flag}
        label={t("finish")}
        onPress={finish.mutate}
        isLoading={finish.isPending}
        className="flex-1"
      />
    </View>
  );
}
