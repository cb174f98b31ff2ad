import { Text, type TextStyle } from "react-native";
import type { Quantity } from "../format/quantities";
import { getTextColor } from "../theme/colors";
import { FONT_FAMILIES, type ColorToken } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

/**
 * Large text grows less than body text, as it does in the systems' own type scales. At its limit, a medium
 * "25.4 km/h" fits a third of a card on a 360 pt screen.
 */
const SIZES = {
  small: { fontSize: 20, unitFontSize: 13, maxFontScale: 1.2 },
  medium: { fontSize: 27, unitFontSize: 13, maxFontScale: 1.1 },
  large: { fontSize: 36, unitFontSize: 13, maxFontScale: 1.1 },
  hero: { fontSize: 52, unitFontSize: 18, maxFontScale: 1 },
};
/** Neither font has a lineHeight, so that a figure is equally high with and without a unit. */
const DIGIT_FONT: TextStyle = {
  fontFamily: FONT_FAMILIES.figure,
  fontVariant: ["tabular-nums"],
  includeFontPadding: false,
};
const UNIT_FONT = { fontFamily: FONT_FAMILIES.semibold };

export interface FigureProps extends Quantity {
  size?: keyof typeof SIZES;
  color?: ColorToken;
  textAlign?: TextStyle["textAlign"];
}

/** A number in tabular digits, followed by its unit. Where both do not fit, the unit wraps. */
export function Figure({ value, unit, size = "medium", color = "onSurface", textAlign }: FigureProps) {
  const { colors } = useTheme();
  const { fontSize, unitFontSize, maxFontScale } = SIZES[size];
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[DIGIT_FONT, { fontSize, textAlign, flexShrink: 0, color: getTextColor(colors, color) }]}
    >
      {value}
      {unit ? (
        <Text
          style={[UNIT_FONT, { fontSize: unitFontSize, color: colors.onSurfaceVariant }]}
        >{` ${unit}`}</Text>
      ) : null}
    </Text>
  );
}
