import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { getTintedColors } from "../theme/colors";
import type { ColorToken } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";
import { TouchTarget } from "./TouchTarget";

interface ChipProps {
  label: string;
  tone?: ColorToken;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  size?: "regular" | "large";
}

/** A tinted pill that shows a state. */
export function Chip({
  label,
  tone = "primary",
  icon: Icon,
  isIconFilled = false,
  size = "regular",
}: ChipProps) {
  const { colors } = useTheme();
  const { background, foreground } = getTintedColors(colors, colors[tone]);
  const isLarge = size === "large";
  return (
    <View
      className={`flex-row items-center gap-1.5 rounded-full ${isLarge ? "px-5 py-2" : "px-3 py-1"}`}
      style={{ backgroundColor: background }}
    >
      {Icon && (
        <Icon
          size={isLarge ? 18 : 14}
          color={foreground}
          fill={isIconFilled ? foreground : "none"}
          strokeWidth={2.4}
        />
      )}
      <AppText
        variant={isLarge ? "heading" : "label"}
        numberOfLines={1}
        className="shrink"
        style={{ color: foreground }}
      >
        {label}
      </AppText>
    </View>
  );
}

interface ChipButtonProps extends ChipProps {
  onPress: () => void;
  /** Defaults to label. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

/** A chip inside a 44 pt touch target. */
export function ChipButton({ onPress, accessibilityLabel, isDisabled, ...chipProps }: ChipButtonProps) {
  return (
    <TouchTarget
      accessibilityLabel={accessibilityLabel ?? chipProps.label}
      onPress={onPress}
      isDisabled={isDisabled}
    >
      <Chip {...chipProps} />
    </TouchTarget>
  );
}
