import type { VoltBackRide } from "@kickwatt/core/schemas/volt";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { TouchTarget } from "../../../components/TouchTarget";
import { useRideTitleFormatter } from "../../../services/useRideTitleFormatter";
import { useTheme } from "../../../theme/useTheme";
import { useRideVolts } from "../hooks/useRideVolts";
import { useVoltTap } from "../hooks/useVoltTap";
import { VoltBolt } from "./VoltBolt";

/** Gives a volt to a giver's latest ride. */
export function VoltBackButton({ ride }: { ride: VoltBackRide }) {
  const { t } = useTranslation("volts");
  const { colors } = useTheme();
  const formatRideTitle = useRideTitleFormatter();
  const volts = useRideVolts(ride);
  const { handleTap, boltProps } = useVoltTap(volts);
  const { ownVoltStatus } = volts;
  const isGiven = ownVoltStatus === "given";
  const description = t(ownVoltStatus === "none" ? "voltBackTo" : `button.${ownVoltStatus}`, {
    handle: ride.ownerHandle,
  });

  return (
    <TouchTarget
      accessibilityLabel={`${description}: ${formatRideTitle(ride.title, ride.startedAt)}`}
      onPress={handleTap}
    >
      <View
        className="flex-row items-center gap-1.5 rounded-full px-3 py-1"
        style={{ backgroundColor: isGiven ? "transparent" : colors.voltTint }}
      >
        <VoltBolt {...boltProps} size={14} color={isGiven ? colors.volt : colors.voltText} />
        <AppText variant="label" color={isGiven ? "onSurfaceVariant" : "volt"}>
          {t(`voltBack.${ownVoltStatus}`)}
        </AppText>
      </View>
    </TouchTarget>
  );
}
