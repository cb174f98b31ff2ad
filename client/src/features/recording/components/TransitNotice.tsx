import BusFront from "lucide-react-native/icons/bus-front";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { showErrorToast } from "../../../components/showToast";
import { useProfile } from "../../../services/useRider";
import { createMaxSpeedOffer, type MaxSpeedOffer } from "../core/maxSpeedOffer";
import { useTransitSpeedKmh } from "../hooks/useLiveRide";
import { useRecorder } from "../hooks/useRecorder";
import { useRunningRideScooter } from "../hooks/useRunningRideScooter";
import { useTouchLock } from "../hooks/useTouchLock";
import { MaxSpeedSheet } from "./MaxSpeedSheet";

/** Says that the current part will be left out, while that is so, and takes the answer "I'm riding". */
export function TransitNotice() {
  const { t } = useTranslation("recording", { keyPrefix: "transit" });
  const recorder = useRecorder();
  const { units } = useProfile();
  const { isLocked } = useTouchLock();
  const scooter = useRunningRideScooter();
  const transitSpeedKmh = useTransitSpeedKmh();
  const [offer, setOffer] = useState<MaxSpeedOffer | null>(null);
  if (offer) return <MaxSpeedSheet {...offer} onClose={() => setOffer(null)} />;
  if (transitSpeedKmh === null) return null;

  const confirmRiding = () => {
    recorder.confirmRiding().catch(showErrorToast);
    setOffer(scooter && createMaxSpeedOffer(scooter, transitSpeedKmh, units));
  };
  return (
    <Notice
      icon={BusFront}
      tone="info"
      title={t("title")}
      message={t("message")}
      action={isLocked ? undefined : { label: t("confirmRiding"), onPress: confirmRiding, size: "large" }}
    />
  );
}
