import { MAX_SPEED_KMH } from "@kickwatt/core/ride/thresholds";
import { convertSpeed, convertToKilometres, type Units } from "@kickwatt/core/units/conversions";
import Gauge from "lucide-react-native/icons/gauge";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Stat } from "../../../components/Stat";
import { SwitchRow } from "../../../components/SwitchRow";
import { useFormatters } from "../../../services/useFormatters";
import { useSetting } from "../../../services/settings/useSetting";
import { RideIconButton } from "./RideIconButton";

/** In km/h or mph. */
const DEFAULT_LIMITS: Record<Units, number> = { km: 25, mi: 15 };
const MIN_LIMIT = 5;

function getSubtitleKey(isHapticsEnabled: boolean, areTonesEnabled: boolean) {
  if (areTonesEnabled) return isHapticsEnabled ? "hapticsAndTones" : "tones";
  return isHapticsEnabled ? "haptics" : "screenOnly";
}

/** The speed alert switch and limit, as rows for a Card or a Sheet. */
export function SpeedAlertControl() {
  const { t } = useTranslation("recording", { keyPrefix: "speedAlert" });
  const { units, formatSpeed } = useFormatters();
  const [limitKmh, setLimitKmh] = useSetting("speedAlertKmh");
  const [isHapticsEnabled] = useSetting("isHapticsEnabled");
  const [areTonesEnabled] = useSetting("areTonesEnabled");
  const limit = Math.round(convertSpeed(limitKmh ?? 0, units));

  return (
    <>
      <SwitchRow
        icon={Gauge}
        title={t("title")}
        subtitle={t(getSubtitleKey(isHapticsEnabled, areTonesEnabled))}
        value={limitKmh !== null}
        onChange={(isEnabled) =>
          setLimitKmh(isEnabled ? convertToKilometres(DEFAULT_LIMITS[units], units) : null)
        }
      />
      {limitKmh !== null && (
        <View className="flex-row items-center py-1" aria-live="polite">
          <RideIconButton
            isOutlined
            icon={Minus}
            accessibilityLabel={t("decrease")}
            onPress={() => setLimitKmh(convertToKilometres(limit - 1, units))}
            isDisabled={limit <= MIN_LIMIT}
          />
          <Stat label={t("limit")} {...formatSpeed(limitKmh, 0)} className="flex-1 items-center" />
          <RideIconButton
            isOutlined
            icon={Plus}
            accessibilityLabel={t("increase")}
            onPress={() => setLimitKmh(convertToKilometres(limit + 1, units))}
            isDisabled={limitKmh >= MAX_SPEED_KMH}
          />
        </View>
      )}
    </>
  );
}
