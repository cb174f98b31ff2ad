import Locate from "lucide-react-native/icons/locate";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import Radar from "lucide-react-native/icons/radar";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "../../../components/Chip";
import { navigateBack } from "../../../components/navigateBack";
import { isLocationFault } from "../core/recorderState";
import { useLiveRide, useRecordingFault } from "../hooks/useLiveRide";
import { useTouchLock } from "../hooks/useTouchLock";
import { RideIconButton } from "./RideIconButton";
import { RideViewSwitch } from "./RideViewSwitch";

const GPS_APPEARANCES = {
  searching: { tone: "silver", icon: Radar },
  good: { tone: "primary", icon: LocateFixed },
  weak: { tone: "warning", icon: Locate },
  none: { tone: "error", icon: LocateOff },
} as const;

function GpsChip() {
  const { t } = useTranslation("recording", { keyPrefix: "gps" });
  const fault = useRecordingFault();
  const gpsState = useLiveRide((ride) => (isLocationFault(fault) ? "none" : ride.gpsState));
  return (
    gpsState && (
      <View accessible aria-label={t(gpsState)} className="ml-auto pl-2">
        <Chip {...GPS_APPEARANCES[gpsState]} label={t("label")} />
      </View>
    )
  );
}

export function MinimizeButton({ isDisabled = false }: { isDisabled?: boolean }) {
  const { t } = useTranslation("recording");
  return (
    <RideIconButton
      icon={Minimize2}
      accessibilityLabel={t("minimize")}
      onPress={navigateBack}
      isDisabled={isDisabled}
      className="-ml-4 -mr-1"
    />
  );
}

export function RideHeader({ onOpenOptions }: { onOpenOptions: () => void }) {
  const { t } = useTranslation("recording");
  const { isLocked } = useTouchLock();
  return (
    <View className="-mb-2 -mt-1 flex-row items-center">
      <MinimizeButton isDisabled={isLocked} />
      <RideViewSwitch isDisabled={isLocked} />
      <GpsChip />
      <RideIconButton
        icon={SlidersHorizontal}
        accessibilityLabel={t("options")}
        onPress={onOpenOptions}
        isDisabled={isLocked}
        className="-ml-1.5 -mr-4"
      />
    </View>
  );
}
