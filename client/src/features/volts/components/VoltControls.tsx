import type { RideVolts } from "@kickwatt/core/schemas/volt";
import Zap from "lucide-react-native/icons/zap";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useRider } from "../../../services/useRider";
import { useTheme } from "../../../theme/useTheme";
import { deriveRideVolts } from "../core/voltState";
import { useStoredVolts } from "../hooks/useStoredVolts";
import { GiverSummary } from "./GiverSummary";
import { VoltButton } from "./VoltButton";
import { VoltCount } from "./VoltCount";

function ReceivedVoltCount({ voltCount }: { voltCount: number }) {
  const { t } = useTranslation("volts");
  const { colors } = useTheme();
  const color = voltCount > 0 ? colors.voltText : colors.onSurfaceVariant;
  return (
    <View accessible aria-label={t("count", { count: voltCount })} className="flex-row items-center gap-1.5">
      <Zap size={20} color={color} fill={voltCount > 0 ? color : "none"} />
      <VoltCount voltCount={voltCount} color={color} />
    </View>
  );
}

interface VoltControlsProps {
  ride: RideVolts;
  onShowGivers: (ride: RideVolts) => void;
}

/** The volt button, or the count on an own ride, with the givers. In a recycled list row, key it by the ride's id. */
export function VoltControls({ ride, onShowGivers }: VoltControlsProps) {
  const { t } = useTranslation("volts");
  const isOwnRide = ride.ownerId === useRider().profileId;
  const storedVolts = useStoredVolts(ride.id);
  const volts = deriveRideVolts(ride, storedVolts);
  const isQueued = storedVolts.intent?.hasVolted ?? false;

  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {isOwnRide ? <ReceivedVoltCount voltCount={volts.voltCount} /> : <VoltButton volts={volts} />}
      {volts.voltCount > 0 ? (
        <GiverSummary volts={volts} isQueued={isQueued} onPress={() => onShowGivers(ride)} />
      ) : (
        <AppText variant="caption" className="flex-1">
          {t(isOwnRide ? "noneYet" : "beFirst")}
        </AppText>
      )}
    </View>
  );
}
