import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { FONT_FAMILIES } from "../../../theme/tokens";
import { useSpeedReadout } from "../hooks/useSpeedReadout";

/** In points, at the gauge's full size. */
const SIZES = { top: 72, lineHeight: 184, twoDigits: 152, threeDigits: 118, unit: 19, unitTop: 244 };

/** The number at the centre of the gauge. scale is that of the gauge. */
export function SpeedReadout({ scale }: { scale: number }) {
  const { text, hasThreeDigits, unit, plainTone, accessibilityLabel } = useSpeedReadout();
  const fontSize = hasThreeDigits ? SIZES.threeDigits : SIZES.twoDigits;
  return (
    <View accessible aria-label={accessibilityLabel} className="absolute inset-0">
      <AppText
        color={plainTone}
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
        {text}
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
