import type { RideVolts } from "@kickwatt/core/schemas/volt";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { getTintedColors } from "../../../theme/colors";
import { useTheme } from "../../../theme/useTheme";
import { deriveRideVolts } from "../core/voltState";
import { useStoredVolts } from "../hooks/useStoredVolts";
import { useVoltTap } from "../hooks/useVoltTap";
import { VoltBolt } from "./VoltBolt";

/** Gives a volt to a giver's latest ride. */
export function VoltBackButton({ ride }: { ride: RideVolts }) {
  const { t } = useTranslation("volts");
  const { colors } = useTheme();
  const volts = deriveRideVolts(ride, useStoredVolts(ride.id));
  const { handleTap, boltProps } = useVoltTap(volts);
  const tint = getTintedColors(colors, volts.hasVolted ? colors.onSurfaceVariant : colors.volt);

  return (
    <Pressable
      role="button"
      aria-label={t(volts.hasVolted ? "givenTo" : "voltBackTo", { handle: ride.ownerHandle })}
      onPress={handleTap}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View
        className="flex-row items-center gap-1.5 rounded-full px-3 py-1"
        style={{ backgroundColor: tint.background }}
      >
        <VoltBolt {...boltProps} size={14} color={colors.volt} />
        <AppText variant="label" style={{ color: tint.foreground }}>
          {t(volts.hasVolted ? "given" : "voltBack")}
        </AppText>
      </View>
    </Pressable>
  );
}
