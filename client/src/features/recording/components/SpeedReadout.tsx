import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { SPEED_UNITS } from "../../../format/quantities";
import { useFormatters } from "../../../format/useFormatters";
import { FONT_FAMILIES } from "../../../theme/tokens";
import { useLiveRide } from "../hooks/useLiveRide";

export function SpeedReadout() {
  const { t } = useTranslation("recording");
  const { units, formatSpeed } = useFormatters();
  const speed = useLiveRide(({ speedKmh }) => (speedKmh === null ? null : formatSpeed(speedKmh, 0).value));
  const unit = SPEED_UNITS[units];
  return (
    <View
      accessible
      aria-label={speed === null ? t("speedUnknown") : t("speed", { speed, unit })}
      className="items-center"
    >
      <AppText
        allowFontScaling={false}
        style={{
          fontFamily: FONT_FAMILIES.figure,
          fontSize: 150,
          lineHeight: 180,
          fontVariant: ["tabular-nums"],
        }}
      >
        {speed ?? "– –"}
      </AppText>
      <AppText variant="heading" color="onSurfaceVariant">
        {unit}
      </AppText>
    </View>
  );
}
