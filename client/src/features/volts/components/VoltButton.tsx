import type { RideVolts } from "@kickwatt/core/schemas/volt";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { getTintedColors } from "../../../theme/colors";
import { useTheme } from "../../../theme/useTheme";
import { useVoltTap } from "../hooks/useVoltTap";
import { VoltBolt } from "./VoltBolt";
import { VoltCount } from "./VoltCount";

export function VoltButton({ volts }: { volts: RideVolts }) {
  const { t } = useTranslation("volts");
  const { colors } = useTheme();
  const { handleTap, boltProps } = useVoltTap(volts);
  const { hasVolted, voltCount, ownerHandle } = volts;
  const tint = getTintedColors(colors, colors.volt);
  const contentColor = hasVolted ? tint.foreground : colors.onSurface;

  return (
    <Pressable
      role="button"
      aria-label={`${t(hasVolted ? "givenTo" : "giveTo", { handle: ownerHandle })}, ${t("count", { count: voltCount })}`}
      onPress={handleTap}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full border px-4 active:opacity-70"
      style={{
        backgroundColor: hasVolted ? tint.background : colors.surface,
        borderColor: hasVolted ? tint.background : colors.outline,
      }}
    >
      <VoltBolt {...boltProps} size={20} color={contentColor} />
      <VoltCount voltCount={voltCount} color={contentColor} zeroLabel={t("volt")} />
    </Pressable>
  );
}
