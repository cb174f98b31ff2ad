import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { HexagonIcon } from "../../../components/HexagonIcon";

interface PaywallHeroProps {
  title: string;
  message: string;
  icon?: LucideIcon;
}

export function PaywallHero({ title, message, icon }: PaywallHeroProps) {
  return (
    <View className="items-center gap-1.5" aria-live="polite">
      <HexagonIcon icon={icon} tone="volt" size={76} />
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.1} className="text-center">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
