import ScooterIcon from "lucide-react-native/icons/scooter";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListRow } from "../../../components/ListRow";
import { RadioRow } from "../../../components/RadioRow";
import { showErrorToast } from "../../../components/showToast";
import { useScooters } from "../../garage/api/scooters";
import { useScooterNames } from "../../garage/hooks/useScooterNames";
import { useRecorder } from "../hooks/useRecorder";
import { useRunningRideScooter } from "../hooks/useRunningRideScooter";

/** Moves the whole running ride to another scooter. Without another one, it only names the ride's scooter. */
export function RideScooterChoice() {
  const { t } = useTranslation("recording");
  const recorder = useRecorder();
  const { getScooterNames } = useScooterNames();
  const rideScooter = useRunningRideScooter();
  const scooters = useScooters().data?.filter(({ id, active }) => active || id === rideScooter?.id) ?? [];
  if (rideScooter && scooters.length === 1) {
    return <ListRow icon={ScooterIcon} {...getScooterNames(rideScooter)} />;
  }

  return (
    <View role="radiogroup" aria-label={t("scooter")}>
      {scooters.map((scooter) => (
        <RadioRow
          key={scooter.id}
          icon={ScooterIcon}
          {...getScooterNames(scooter)}
          isSelected={scooter.id === rideScooter?.id}
          onPress={() => recorder.changeScooter(scooter.id, scooter.maxSpeedKmh).catch(showErrorToast)}
        />
      ))}
    </View>
  );
}
