import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { SPEED_UNITS } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import { FONT_FAMILIES } from "../../../theme/tokens";
import { useLiveRide } from "../hooks/useLiveRide";

/** In points, at the gauge's full size. */
const SIZES = { top: 72, lineHeight: 184, twoDigits: 152, threeDigits: 118, unit: 19, unitTop: 244 };

/** The number at the centre of the gauge. scale is that of the gauge. */
export function SpeedReadout({ scale }: { scale: number }) {
  const { t } = useTranslation("recording");
  const { units, formatSpeed } = useFormatters();
  const speed = useLiveRide(({ speedKmh }) => (speedKmh === null ? null : formatSpeed(speedKmh, 0).value));
  const unit = SPEED_UNITS[units];
  const fontSize = speed !== null && speed.length > 2 ? SIZES.threeDigits : SIZES.twoDigits;
  return (
    <View
      accessible
      aria-label={speed === null ? t("speedUnknown") : t("speed", { speed, unit })}
      className="absolute inset-0"
    >
      <AppText
        allowFontScaling={false}
        className="absolute inset-x-0 text-center"
        style={{
          top: SIZES.top * scale,
          fontFamily: FONT_FAMILIES.figure,
          fontSize: fontSize * scale,
          lineHeight: SIZES.lineHeight * scale,
          fontVariant: ["tabular-nums"],
        }}
      >
        {speed ?? "– –"}
      </AppText>
      <AppText
        variant="strong"
        color="onSurfaceVariant"
        allowFontScaling={false}
        className="absolute inset-x-0 text-center"
        style={{
          top: SIZES.unitTop * scale,
          fontSize: SIZES.unit * scale,
          lineHeight: SIZES.unit * 1.3 * scale,
        }}
      >
        {unit}
      </AppText>
    </View>
  );
}
