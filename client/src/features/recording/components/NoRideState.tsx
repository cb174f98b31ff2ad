import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import Gauge from "lucide-react-native/icons/gauge";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { getAutoFinishTexts } from "../core/autoFinishTexts";
import { useAutoFinishNotice } from "../hooks/useLiveRide";
import { useRecorder } from "../hooks/useRecorder";
import { useStartRideAction } from "../hooks/useStartRideAction";

/** What the Ride screen shows after a ride finished itself, or when a link opens it with none running. */
export function NoRideState() {
  const { t } = useTranslation("recording");
  const recorder = useRecorder();
  const notice = useAutoFinishNotice();
  const startAction = { ...useStartRideAction(), label: t("noRide.start") };
  if (!notice) {
    return (
      <EmptyState icon={Gauge} title={t("noRide.title")} message={t("noRide.message")} action={startAction} />
    );
  }

  const viewAction = {
    label: t("autoFinished.viewRide"),
    onPress: () => {
      router.replace(`/rides/${notice.rideId}`);
      recorder.dismissAutoFinishNotice();
    },
  };
  return (
    <EmptyState
      icon={Flag}
      {...getAutoFinishTexts(t, notice)}
      action={notice.rideId ? viewAction : startAction}
    />
  );
}
