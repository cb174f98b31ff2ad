import type { RideVolts } from "@kickwatt/core/schemas/volt";
import Zap from "lucide-react-native/icons/zap";
import ZapOff from "lucide-react-native/icons/zap-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "../../../components/Avatar";
import { ChipButton } from "../../../components/Chip";
import { ListRow } from "../../../components/ListRow";
import { Sheet } from "../../../components/Sheet";
import { useProfile } from "../../../services/useRider";
import { useHaptics } from "../../../services/useHaptics";
import { useTheme } from "../../../theme/useTheme";
import { useVoltGivers } from "../api/voltGivers";
import { deriveRideVolts } from "../core/voltState";
import { useStoredVolts } from "../hooks/useStoredVolts";
import { useVoltQueue } from "../hooks/useVoltQueue";
import { VoltGiverList } from "./VoltGiverList";

/** The rider's own volt. It is not taken from the list, so it can be taken back offline and among thousands. */
function OwnVoltRow({ ride, onTakenBack }: { ride: RideVolts; onTakenBack: () => void }) {
  const { t } = useTranslation("volts");
  const { handle } = useProfile();
  const voltQueue = useVoltQueue();
  const playHaptic = useHaptics();

  function takeBackVolt() {
    playHaptic("selection");
    voltQueue.enqueueIntent(ride.id, { hasVolted: false, ownerHandle: ride.ownerHandle });
    onTakenBack();
  }

  return (
    <View className="px-4 pb-2">
      <ListRow
        title={t("you")}
        leading={<Avatar handle={handle} size={44} />}
        trailing={
          <ChipButton label={t("takeBack")} icon={ZapOff} tone="onSurfaceVariant" onPress={takeBackVolt} />
        }
      />
    </View>
  );
}

interface VoltsSheetProps {
  rideId: string;
  /** Supplies the count and the rider's own volt until the givers have loaded. */
  cachedRide?: RideVolts;
  onClose: () => void;
}

export function VoltsSheet({ rideId, cachedRide, onClose }: VoltsSheetProps) {
  const { t } = useTranslation("volts");
  const { colors } = useTheme();
  const query = useVoltGivers(rideId);
  const storedVolts = useStoredVolts(rideId);
  const ride = query.data?.pages[0]?.ride ?? cachedRide;
  const volts = ride && deriveRideVolts(ride, storedVolts);

  return (
    <Sheet
      title={volts ? t("count", { count: volts.voltCount }) : t("title")}
      titleIcon={<Zap size={24} color={colors.voltText} fill={colors.volt} />}
      onClose={onClose}
      hasOwnScroll
    >
      {volts?.hasVolted && <OwnVoltRow ride={volts} onTakenBack={onClose} />}
      <VoltGiverList query={query} volts={volts} />
    </Sheet>
  );
}
