import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useTheme } from "../../../theme/useTheme";

interface IconCaptionProps {
  icon: LucideIcon;
  text: string;
  accessibilityLabel?: string;
}

export function IconCaption({ icon: Icon, text, accessibilityLabel = text }: IconCaptionProps) {
  const { colors } = useTheme();
  return (
    <View accessible aria-label={accessibilityLabel} className="flex-row items-center gap-1.5">
      <Icon size={15} color={colors.onSurfaceVariant} />
      <AppText variant="caption">{text}</AppText>
    </View>
  );
}
