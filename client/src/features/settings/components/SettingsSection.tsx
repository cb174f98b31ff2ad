import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";

export function SettingsSection({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View className="gap-2">
      {title ? (
        <AppText
          role="heading"
          variant="label"
          color="onSurfaceVariant"
          className="px-4"
          style={{ textTransform: "uppercase", letterSpacing: 0.8 }}
        >
          {title}
        </AppText>
      ) : null}
      <View className="gap-1 rounded-card border border-outline bg-surface px-4 py-2">{children}</View>
    </View>
  );
}
