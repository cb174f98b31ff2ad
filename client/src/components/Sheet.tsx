import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ThemeScope } from "../theme/ThemeScope";
import { SCRIM_COLOR } from "../theme/tokens";
import { AppText } from "./AppText";
import { ToastHost } from "./ToastHost";

interface SheetProps {
  title: string;
  onClose: () => void;
  titleIcon?: ReactNode;
  /** Set when children bring their own list, which must not be nested in a ScrollView. */
  hasOwnScroll?: boolean;
}

/**
 * A bottom sheet, open while it is mounted. iOS cannot present one modal while another is closing, so a flow with
 * several steps changes the content of one Sheet.
 */
export function Sheet({ title, onClose, titleIcon, hasOwnScroll, children }: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: SCRIM_COLOR }}>
          <Pressable
            role="button"
            aria-label={t("close")}
            onPress={onClose}
            className="grow"
            style={{ minHeight: insets.top + 24 }}
          />
          <View
            className="w-full max-w-xl shrink self-center rounded-t-card border border-b-0 border-outline bg-surface"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="mt-3 h-1 w-10 self-center rounded-full bg-outline" />
            <View className="flex-row items-center gap-2 px-4 pb-2 pt-4">
              {titleIcon}
              <AppText role="heading" variant="heading" className="flex-1">
                {title}
              </AppText>
            </View>
            {hasOwnScroll ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ padding: 16, paddingTop: 4, gap: 12 }}
              >
                {children}
              </ScrollView>
            )}
          </View>
        </KeyboardAvoidingView>
        <ToastHost />
      </ThemeScope>
    </Modal>
  );
}
