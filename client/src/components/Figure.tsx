import { Text } from "react-native";
import type { Quantity } from "../format/quantities";
import { FONT_FAMILIES, type ColorToken } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";

/**
 * Large text grows less than body text, as it does in the systems' own type scales. At its limit, a medium
 * "25.4 km/h" fits a third of a card on a 360 pt screen.
 */
const SIZES = {
  small: { fontSize: 20, maxFontScale: 1.2 },
  medium: { fontSize: 27, maxFontScale: 1.1 },
  large: { fontSize: 36, maxFontScale: 1.1 },
  hero: { fontSize: 52, maxFontScale: 1 },
};
const LINE_HEIGHT_RATIO = 1.2;
/** Has no lineHeight, because Android would apply it to the whole line and clip the digits. */
const UNIT_FONT = { fontFamily: FONT_FAMILIES.semibold, fontSize: 13 };

export interface FigureProps extends Quantity {
  size?: keyof typeof SIZES;
  color?: ColorToken;
}

/** A number in tabular digits, followed by its unit. Where both do not fit, the unit wraps. */
export function Figure({ value, unit, size = "medium", color }: FigureProps) {
  const { colors } = useTheme();
  const { fontSize, maxFontScale } = SIZES[size];
  return (
    <AppText
      color={color}
      maxFontSizeMultiplier={maxFontScale}
      style={{
        fontFamily: FONT_FAMILIES.figure,
        fontSize,
        lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
        flexShrink: 0,
        fontVariant: ["tabular-nums"],
      }}
    >
      {value}
      {unit ? <Text style={[UNIT_FONT, { color: colors.onSurfaceVariant }]}>{` ${unit}`}</Text> : null}
    </AppText>
  );
}
