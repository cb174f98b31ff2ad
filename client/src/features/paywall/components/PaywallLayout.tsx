import X from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { navigateBack } from "../../../components/navigateBack";

interface PaywallLayoutProps {
  footer: ReactNode;
  /** Set when children are likely to scroll under the footer. */
  hasDivider?: boolean;
}

/** children scroll. The close button and footer stay in view on a small phone. */
export function PaywallLayout({ footer, hasDivider, children }: PropsWithChildren<PaywallLayoutProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <View className="flex-1" style={{ marginTop: insets.top, marginBottom: insets.bottom }}>
        <View className="absolute left-2 top-2 z-10 rounded-full bg-background">
          <IconButton icon={X} accessibilityLabel={t("close")} onPress={navigateBack} />
        </View>
        <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: "center", gap: 14, padding: 16 }}>
          {children}
        </ScrollView>
        <View className={`gap-2 px-4 pb-1 pt-2 ${hasDivider ? "border-t border-outline" : ""}`}>
          {footer}
        </View>
      </View>
    </Screen>
  );
}
