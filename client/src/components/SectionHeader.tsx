import { Pressable, View } from "react-native";
import { AppText } from "./AppText";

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
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={() => action.onPress()}
          className="min-h-11 justify-center active:opacity-60"
        >
          <AppText variant="strong" color="primary">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
