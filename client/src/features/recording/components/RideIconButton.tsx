import type { LucideIcon } from "lucide-react-native";
import { Pressable, View } from "react-native";
import { TOUCH_TARGETS } from "../../../theme/tokens";
import { useTheme } from "../../../theme/useTheme";

interface RideIconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  isOutlined?: boolean;
  isDisabled?: boolean;
  className?: string;
}

/** An icon button with the touch target for use while riding. */
export function RideIconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  isOutlined = false,
  isDisabled = false,
  className = "",
}: RideIconButtonProps) {
  const { colors } = useTheme();
  const iconColor = isOutlined ? colors.onSurface : colors.onSurfaceVariant;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-control active:opacity-60 ${isOutlined ? "border border-outline bg-surface" : ""} ${className}`}
      style={{ width: TOUCH_TARGETS.riding, height: TOUCH_TARGETS.riding }}
    >
      {/* The disc keeps the icon readable on the map. */}
      <View className={isOutlined ? "" : "rounded-full bg-background p-2"}>
        <Icon size={24} color={isDisabled ? colors.track : iconColor} />
      </View>
    </Pressable>
  );
}
