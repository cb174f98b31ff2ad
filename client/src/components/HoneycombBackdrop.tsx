import { useId } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import type { ColorToken } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { HexagonGrid } from "./map/HexagonGrid";

/** A screen-wide honeycomb that fades into the background. Its parent must centre its children. */
export function HoneycombBackdrop({ height, tone }: { height: number; tone: ColorToken }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const gradientId = useId();
  return (
    <View aria-hidden className="absolute">
      <Svg width={width} height={height}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset="0" stopColor={colors.background} stopOpacity={0.65} />
            <Stop offset="1" stopColor={colors.background} />
          </RadialGradient>
        </Defs>
        <HexagonGrid width={width} height={height} radius={30} color={colors[tone]} />
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
