import type { LucideIcon } from "lucide-react-native";
import Zap from "lucide-react-native/icons/zap";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { getTextColor } from "../theme/colors";
import type { ColorToken } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

interface HexagonIconProps {
  size: number;
  icon?: LucideIcon;
  tone?: ColorToken;
}

/** An icon in a hexagon. With the default bolt it is Kickwatt's mark. */
export function HexagonIcon({ size, icon: Icon = Zap, tone = "primary" }: HexagonIconProps) {
  const { colors } = useTheme();
  const fill = tone === "volt" ? { fill: colors.voltTint } : { fill: colors[tone], fillOpacity: 0.15 };
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d="M50 4 90 27v46L50 96 10 73V27z"
          {...fill}
          stroke={colors[tone]}
          strokeWidth={size > 60 ? 3.5 : 5}
          strokeLinejoin="round"
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Icon size={size * 0.42} color={getTextColor(colors, tone)} />
      </View>
    </View>
  );
}
