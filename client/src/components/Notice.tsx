import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { getTintedColors } from "../theme/colors";
import type { ColorToken } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";
import type { ButtonProps } from "./Button";
import { TouchTarget } from "./TouchTarget";

interface NoticeProps {
  icon: LucideIcon;
  tone: ColorToken;
  message: string;
  title?: string;
  action?: Pick<ButtonProps, "label" | "onPress" | "size">;
  className?: string;
}

/** An inline, tinted message. */
export function Notice({ icon: Icon, tone, message, title, action, className = "" }: NoticeProps) {
  const { colors } = useTheme();
  const { background, foreground } = getTintedColors(colors, colors[tone]);
  return (
    <View
      className={`flex-row items-center gap-3 rounded-control px-4 ${className}`}
      style={{ backgroundColor: background }}
    >
      <Icon size={20} color={foreground} />
      <View className="flex-1 py-3" aria-live="polite">
        {title ? <AppText variant="strong">{title}</AppText> : null}
        <AppText variant="caption" color="onSurface">
          {message}
        </AppText>
      </View>
      {action && (
        <TouchTarget accessibilityLabel={action.label} onPress={action.onPress} size={action.size}>
          <View className="items-center rounded-full border border-outline bg-background px-3 py-1">
            <AppText variant="label" color="onSurface">
              {action.label}
            </AppText>
          </View>
        </TouchTarget>
      )}
    </View>
  );
}
