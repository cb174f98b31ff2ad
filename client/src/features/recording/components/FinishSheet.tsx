import { MIN_POINT_COUNT } from "@kickwatt/core/ride/thresholds";
import Check from "lucide-react-native/icons/check";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Timer from "lucide-react-native/icons/timer";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Confirmation } from "../../../components/ConfirmSheet";
import { Notice } from "../../../components/Notice";
import { Sheet } from "../../../components/Sheet";
import { Stat } from "../../../components/Stat";
import { formatDuration } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import type { EndRideActions } from "../hooks/useEndRide";
import { useLiveRide } from "../hooks/useLiveRide";

function RideTotals() {
  const { t } = useTranslation();
  const { formatDistance, formatSpeed } = useFormatters();
  const ride = useLiveRide((liveRide) => liveRide);
  return (
    ride && (
      <View className="flex-row justify-between gap-3 pb-1">
        <Stat label={t("metrics.distance")} {...formatDistance(ride.distanceM, 2)} className="flex-1" />
        <Stat label={t("metrics.movingTime")} value={formatDuration(ride.movingSeconds)} className="flex-1" />
        <Stat label={t("metrics.topSpeed")} {...formatSpeed(ride.topSpeedKmh)} className="flex-1" />
      </View>
    )
  );
}

interface FinishSheetProps extends Pick<EndRideActions, "save" | "discard"> {
  onClose: () => void;
}

/** The ride goes on while this is open. */
export function FinishSheet({ save, discard, onClose }: FinishSheetProps) {
  const { t } = useTranslation("recording", { keyPrefix: "finishSheet" });
  const { formatDistanceLabel } = useFormatters();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isTooShort = useLiveRide((ride) => ride.pointCount < MIN_POINT_COUNT);
  const distance = useLiveRide((ride) => formatDistanceLabel(ride.distanceM, 2));

  if (isConfirmingDiscard) {
    return (
      <Sheet title={t("discardTitle")} onClose={onClose}>
        <Confirmation
          message={t("discardMessage", { distance })}
          confirmLabel={t("confirmDiscard")}
          onConfirm={discard.mutate}
          onCancel={() => setIsConfirmingDiscard(false)}
          mutation={discard}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={t("title")} onClose={onClose}>
      {isTooShort ? (
        <Notice icon={Timer} tone="warning" title={t("tooShortTitle")} message={t("tooShortMessage")} />
      ) : (
        <RideTotals />
      )}
      {save.isError && <Notice icon={HardDrive} tone="error" message={t("saveFailed")} />}
      <Button size="large" icon={Check} label={t("save")} onPress={save.mutate} isLoading={save.isPending} />
      <View className="flex-row gap-3">
        <Button
          variant="danger"
          size="large"
          label={t("discard")}
          onPress={() => setIsConfirmingDiscard(true)}
          isDisabled={save.isPending}
          className="grow"
        />
        <Button variant="secondary" size="large" label={t("keepRiding")} onPress={onClose} className="grow" />
      </View>
    </Sheet>
  );
}
