import { Text, type TextProps } from "react-native-svg";
import { FONT_FAMILIES } from "../../../../theme/tokens";
import { useTheme } from "../../../../theme/useTheme";

/** An axis label inside an Svg. */
export function ChartLabel(props: Pick<TextProps, "x" | "y" | "textAnchor" | "children">) {
  const { colors } = useTheme();
  return <Text {...props} fill={colors.onSurfaceVariant} fontFamily={FONT_FAMILIES.regular} fontSize={12} />;
}
