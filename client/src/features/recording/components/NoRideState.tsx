import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import Gauge from "lucide-react-native/icons/gauge";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { useServices } from "../../../composition/useServices";
import { useSelectedScooter } from "../../garage/hooks/useSelectedScooter";
import { useAutoFinishedRide } from "../hooks/useLiveRide";
import { useStartRide } from "../hooks/useStartRide";

/** What the Ride screen shows after a ride finished itself, or when a link opens it with none running. */
export function NoRideState() {
  const { t } = useTranslation("recording");
  const { recorder } = useServices();
  const finishedRide = useAutoFinishedRide();
  const scooter = useSelectedScooter();
  const startRide = useStartRide();

  function openReport(rideId: string) {
    router.replace(`/rides/${rideId}`);
    recorder.dismissAutoFinishedRide();
  }

  return finishedRide ? (
    <EmptyState
      icon={Flag}
      title={t("autoFinished.title")}
      message={t(`autoFinished.${finishedRide.reason}`)}
      action={{ label: t("autoFinished.viewRide"), onPress: () => openReport(finishedRide.id) }}
    />
  ) : (
    <EmptyState
      icon={Gauge}
      title={t("noRide.title")}
      message={t("noRide.message")}
      action={{
        label: t("noRide.start"),
        icon: Play,
        isIconFilled: true,
        onPress: () => startRide.mutate(scooter?.id ?? null),
        isLoading: startRide.isPending,
      }}
    />
  );
}
