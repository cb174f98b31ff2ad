import Flame from "lucide-react-native/icons/flame";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { Chip } from "../../../components/Chip";
import { useIsPro } from "../../../services/pro/useIsPro";
import { openPaywall } from "../../../services/pro/openPaywall";

export function HeatMapSwitch({ isOn, onChange }: { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const { t } = useTranslation(["territory", "common"]);
  const isPro = useIsPro();

  function toggleHeatMap() {
    // A free rider's choice is kept, so that the heat map is on after a purchase.
    onChange(!isOn);
    if (!isPro) openPaywall("heatMap");
  }

  return (
    <Pressable
      role="switch"
      aria-label={t("heatMap.label")}
      aria-checked={isOn}
      accessibilityHint={isPro ? undefined : t("common:unlockWithPro")}
      onPress={toggleHeatMap}
      className="min-h-11 justify-center pr-2 active:opacity-60"
    >
      <Chip
        label={t("heatMap.label")}
        icon={isPro ? Flame : Lock}
        isIconFilled={isOn}
        tone={isOn ? "warning" : "onSurfaceVariant"}
      />
    </Pressable>
  );
}
