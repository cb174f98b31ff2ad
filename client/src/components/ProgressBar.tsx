import { View } from "react-native";
import type { ColorToken } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

/** Decorative: the text beside it states the progress. fraction is clamped to [0, 1]. */
export function ProgressBar({ fraction, tone = "primary" }: { fraction: number; tone?: ColorToken }) {
  const { colors } = useTheme();
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-track">
      <View className="h-2 rounded-full" style={{ width: `${percent}%`, backgroundColor: colors[tone] }} />
    </View>
  );
}
