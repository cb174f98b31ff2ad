import type { Quantity } from "../format/quantities";
import { FONT_FAMILIES, type ColorToken } from "../theme/tokens";
import { AppText } from "./AppText";

const FONT_SIZES = { small: 20, medium: 27, large: 36 };

export interface FigureProps extends Quantity {
  size?: keyof typeof FONT_SIZES;
  color?: ColorToken;
}

/** A number in tabular digits, followed by its unit. */
export function Figure({ value, unit, size = "medium", color }: FigureProps) {
  const fontSize = FONT_SIZES[size];
  return (
    <AppText
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.3}
      style={{
        fontFamily: FONT_FAMILIES.figure,
        fontSize,
        lineHeight: fontSize * 1.2,
        fontVariant: ["tabular-nums"],
      }}
    >
      {value}
      {unit ? <AppText variant="label" color="onSurfaceVariant">{` ${unit}`}</AppText> : null}
    </AppText>
  );
}
