import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import Gauge from "lucide-react-native/icons/gauge";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { useAutoFinishedRide } from "../hooks/useLiveRide";
import { useRecorder } from "../hooks/useRecorder";
import { useStartRideAction } from "../hooks/useStartRideAction";

/** What the Ride screen shows after a ride finished itself, or when a link opens it with none running. */
export function NoRideState() {
  const { t } = useTranslation("recording");
  const recorder = useRecorder();
  const finishedRide = useAutoFinishedRide();
  const startAction = useStartRideAction();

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
      action={{ ...startAction, label: t("noRide.start") }}
    />
  );
}
