import { View } from "react-native";
import { AppText } from "./AppText";
import { TouchTarget } from "./TouchTarget";

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View className="-my-2 min-h-11 flex-row items-center gap-3">
      <AppText role="heading" variant="heading" className="flex-1">
        {title}
      </AppText>
      {action && (
        <TouchTarget accessibilityLabel={action.label} onPress={action.onPress}>
          <AppText variant="strong" color="primary">
            {action.label}
          </AppText>
        </TouchTarget>
      )}
    </View>
  );
}
