import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { navigateBack } from "./navigateBack";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** "back" for a pushed screen, "close" for a modal, "none" for a tab, which gets the large title. */
  navigation?: "back" | "close" | "none";
  leading?: ReactNode;
}

/** children are the actions at the trailing edge. */
export function ScreenHeader({
  title,
  subtitle,
  navigation = "back",
  leading,
  children,
}: PropsWithChildren<ScreenHeaderProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLarge = navigation === "none";
  return (
    <View className="border-b border-outline bg-surface" style={{ paddingTop: insets.top }}>
      <View className={`min-h-14 flex-row items-center py-1 pr-2 ${isLarge ? "gap-2 pl-4" : "gap-1 pl-2"}`}>
        {!isLarge && (
          <IconButton
            color="onSurface"
            icon={navigation === "back" ? ChevronLeft : X}
            accessibilityLabel={t(navigation)}
            onPress={navigateBack}
          />
        )}
        {leading}
        <View className="flex-1">
          <AppText role="heading" variant={isLarge ? "title" : "heading"} numberOfLines={1}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View className="flex-row items-center">{children}</View>
      </View>
    </View>
  );
}
