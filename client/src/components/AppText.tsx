import { Text, type TextProps } from "react-native";
import { getTextColor } from "../theme/colors";
import { FONT_FAMILIES, type ColorToken } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

const VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
};

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  /** Defaults to onSurfaceVariant for a caption and to onSurface otherwise. */
  color?: ColorToken;
}

export function AppText({ variant = "body", color, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  const colorToken = color ?? (variant === "caption" ? "onSurfaceVariant" : "onSurface");
  return (
    <Text {...textProps} style={[VARIANTS[variant], { color: getTextColor(colors, colorToken) }, style]} />
  );
}
