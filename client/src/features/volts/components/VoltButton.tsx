import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { useTheme } from "../../../theme/useTheme";
import type { DisplayedVolts } from "../hooks/useRideVolts";
import { useVoltTap } from "../hooks/useVoltTap";
import { VoltBolt } from "./VoltBolt";
import { VoltCount } from "./VoltCount";

const APPEARANCES = {
  none: { fill: "surface", border: "outline", content: "onSurface", borderStyle: "solid" },
  queued: { fill: "surface", border: "voltText", content: "voltText", borderStyle: "dashed" },
  given: { fill: "volt", border: "volt", content: "onVolt", borderStyle: "solid" },
} as const;

export function VoltButton({ volts }: { volts: DisplayedVolts }) {
  const { t } = useTranslation("volts");
  const { colors } = useTheme();
  const { handleTap, boltProps } = useVoltTap(volts);
  const { ownVoltStatus, voltCount, ownerHandle } = volts;
  const { fill, border, content, borderStyle } = APPEARANCES[ownVoltStatus];

  return (
    <Pressable
      role="button"
      aria-label={`${t(`button.${ownVoltStatus}`, { handle: ownerHandle })}, ${t("count", { count: voltCount })}`}
      onPress={handleTap}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full border px-4 active:opacity-70"
      style={{ backgroundColor: colors[fill], borderColor: colors[border], borderStyle }}
    >
      <VoltBolt {...boltProps} size={20} color={colors[content]} />
      <VoltCount voltCount={voltCount} color={colors[content]} zeroLabel={t("volt")} />
    </Pressable>
  );
}
