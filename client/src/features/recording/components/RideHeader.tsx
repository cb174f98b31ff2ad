import ChevronDown from "lucide-react-native/icons/chevron-down";
import Locate from "lucide-react-native/icons/locate";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import Radar from "lucide-react-native/icons/radar";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Chip } from "../../../components/Chip";
import { navigateBack } from "../../../components/navigateBack";
import { useScooterNames } from "../../garage/hooks/useScooterNames";
import { useLiveRide, useRecordingFault } from "../hooks/useLiveRide";
import { useRunningRideScooter } from "../hooks/useRunningRideScooter";
import { RideIconButton } from "./RideIconButton";

const GPS_APPEARANCES = {
  searching: { tone: "silver", icon: Radar },
  good: { tone: "primary", icon: LocateFixed },
  weak: { tone: "warning", icon: Locate },
  none: { tone: "error", icon: LocateOff },
} as const;

export function RideHeader({ isLocked = false }: { isLocked?: boolean }) {
  const { t } = useTranslation("recording");
  const { getScooterNames } = useScooterNames();
  const scooter = useRunningRideScooter();
  const fault = useRecordingFault();
  const isLocationUnavailable = fault !== null && fault !== "storage";
  const gpsState = useLiveRide((ride) => (isLocationUnavailable ? "none" : ride.gpsState));
  const names = scooter && getScooterNames(scooter);
  return (
    <View className="-my-2.5 flex-row items-center">
      <RideIconButton
        icon={ChevronDown}
        accessibilityLabel={t("minimize")}
        onPress={navigateBack}
        isDisabled={isLocked}
        className="-ml-4 -mr-3"
      />
      <View className="flex-1 pr-2">
        {names && (
          <AppText variant="strong" numberOfLines={1}>
            {names.title}
            <AppText variant="caption">{` · ${names.subtitle}`}</AppText>
          </AppText>
        )}
      </View>
      {gpsState && <Chip {...GPS_APPEARANCES[gpsState]} label={t(`gps.${gpsState}`)} />}
    </View>
  );
}
