import type { LucideIcon } from "lucide-react-native";
import { IconButton as PaperIconButton } from "react-native-paper";
import { getTextColor } from "../theme/colors";
import { TOUCH_TARGETS, type ColorToken } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorToken;
}

const SIZE = TOUCH_TARGETS.regular;

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  color = "onSurfaceVariant",
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <PaperIconButton
      icon={({ size }) => <Icon size={size} color={getTextColor(colors, color)} />}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={{ margin: 0, width: SIZE, height: SIZE, borderRadius: SIZE / 2 }}
    />
  );
}
