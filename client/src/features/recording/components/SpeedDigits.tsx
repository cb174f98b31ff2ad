import { View } from "react-native";
import Svg, { Text } from "react-native-svg";
import { AppText } from "../../../components/AppText";
import { useLayoutSize } from "../../../components/useLayoutSize";
import { FONT_FAMILIES } from "../../../theme/tokens";
import { useTheme } from "../../../theme/useTheme";
import { useSpeedReadout } from "../hooks/useSpeedReadout";

const FONT_SIZE = 100;
/** The bounds of the widest readouts at FONT_SIZE. One digit is as large as two, so that the size is steady. */
const BOUNDS = { twoDigitWidth: 106, threeDigitWidth: 144, height: 74, baseline: 72 };
const UNIT_FONT = { fontSize: 24, lineHeight: 36 };

/** The speed as large as the free space allows. It is SVG text, because a line of text is 60% taller than its digits. */
export function SpeedDigits() {
  const { colors } = useTheme();
  const { size, onLayout } = useLayoutSize();
  const { text, hasThreeDigits, unit, tone, accessibilityLabel } = useSpeedReadout();
  const width = hasThreeDigits ? BOUNDS.threeDigitWidth : BOUNDS.twoDigitWidth;
  const fullHeight = ((size?.width ?? 0) / BOUNDS.twoDigitWidth) * BOUNDS.height + UNIT_FONT.lineHeight;

  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      onLayout={onLayout}
      className="min-h-24 shrink"
      style={{ height: fullHeight }}
    >
      <View aria-hidden className="flex-1">
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${BOUNDS.height}`}>
          <Text
            x={width / 2}
            y={BOUNDS.baseline}
            textAnchor="middle"
            fill={colors[tone]}
            fontFamily={FONT_FAMILIES.figure}
            fontSize={FONT_SIZE}
          >
            {text}
          </Text>
        </Svg>
      </View>
      <AppText
        variant="strong"
        color="onSurfaceVariant"
        allowFontScaling={false}
        className="text-center"
        style={UNIT_FONT}
      >
        {unit}
      </AppText>
    </View>
  );
}
