import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { ActivityIndicator, TouchableRipple } from "react-native-paper";
import { RADII, TOUCH_TARGETS, type ColorToken } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";

type ButtonVariant = "primary" | "secondary" | "danger" | "text";

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorToken; background?: ColorToken; border?: ColorToken }
> = {
  primary: { content: "onPrimary", background: "primary", border: "primary" },
  secondary: { content: "onSurface", background: "surface", border: "outline" },
  danger: { content: "error", background: "surface", border: "error" },
  text: { content: "primary" },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** "large" is the 64 pt target for use while riding. */
  size?: "regular" | "large";
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon: Icon,
  isIconFilled = false,
  isLoading = false,
  isDisabled = false,
  className,
}: ButtonProps) {
  const { colors } = useTheme();
  const { content, background, border } = VARIANT_COLORS[variant];
  const isLarge = size === "large";

  return (
    <View className={className}>
      <TouchableRipple
        role="button"
        aria-label={label}
        aria-busy={isLoading}
        disabled={isDisabled || isLoading}
        onPress={() => onPress()}
        borderless
        style={{
          minHeight: isLarge ? TOUCH_TARGETS.riding : 52,
          justifyContent: "center",
          borderRadius: RADII.control,
          borderWidth: 1,
          borderColor: border ? colors[border] : "transparent",
          backgroundColor: background ? colors[background] : "transparent",
          opacity: isDisabled ? 0.45 : 1,
        }}
      >
        <View className="flex-row items-center justify-center gap-2 px-3 py-2">
          {isLoading && <ActivityIndicator size={18} color={colors[content]} />}
          {!isLoading && Icon && (
            <Icon
              size={isLarge ? 22 : 18}
              color={colors[content]}
              fill={isIconFilled ? colors[content] : "none"}
              strokeWidth={2.4}
            />
          )}
          <AppText variant={isLarge ? "heading" : "strong"} color={content} className="shrink text-center">
            {label}
          </AppText>
        </View>
      </TouchableRipple>
    </View>
  );
}
