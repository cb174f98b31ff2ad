import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";

/** children scroll between the header and footer. */
export function PaywallLayout({ footer, children }: PropsWithChildren<{ footer: ReactNode }>) {
  const { t } = useTranslation("billing");
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader navigation="close" title={t("productName")} />
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: "center",
          gap: 12,
          paddingHorizontal: 16,
          paddingVertical: 12,
        }}
      >
        {children}
      </ScrollView>
      <View className="gap-2 border-t border-outline px-4 py-3" style={{ marginBottom: insets.bottom }}>
        {footer}
      </View>
    </Screen>
  );
}
