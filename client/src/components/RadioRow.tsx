import type { LucideIcon } from "lucide-react-native";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { Pressable, View } from "react-native";
import { useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";

interface RadioRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

/** One option inside a View with the role "radiogroup". */
export function RadioRow({ title, subtitle, icon: Icon, isSelected, onPress }: RadioRowProps) {
  const { colors } = useTheme();
  const color = isSelected ? colors.primary : colors.onSurfaceVariant;
  const Indicator = isSelected ? CircleCheck : Circle;
  return (
    <Pressable
      role="radio"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-3 py-1.5 active:opacity-60"
    >
      {Icon && <Icon size={22} color={color} />}
      <View className="flex-1">
        <AppText variant="strong" color={isSelected ? "primary" : "onSurface"}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      <Indicator size={22} color={color} />
    </Pressable>
  );
}
