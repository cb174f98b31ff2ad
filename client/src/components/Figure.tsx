import { Text } from "react-native";
import type { Quantity } from "../format/quantities";
import { FONT_FAMILIES, type ColorToken } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";

const FONT_SIZES = { small: 20, medium: 27, large: 36 };
/** Has no lineHeight, because Android would apply it to the whole line and clip the digits. */
const UNIT_FONT = { fontFamily: FONT_FAMILIES.semibold, fontSize: 13 };

export interface FigureProps extends Quantity {
  size?: keyof typeof FONT_SIZES;
  color?: ColorToken;
}

/** A number in tabular digits, followed by its unit. */
export function Figure({ value, unit, size = "medium", color }: FigureProps) {
  const { colors } = useTheme();
  return (
    <AppText
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.3}
      style={{
        fontFamily: FONT_FAMILIES.figure,
        fontSize: FONT_SIZES[size],
        fontVariant: ["tabular-nums"],
      }}
    >
      {value}
      {unit ? <Text style={[UNIT_FONT, { color: colors.onSurfaceVariant }]}>{` ${unit}`}</Text> : null}
    </AppText>
  );
}
