import { useNavigation } from "expo-router";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, useWindowDimensions, View } from "react-native";
import { SafeAreaProvider, useSafeAreaInsets } from "react-native-safe-area-context";
import { ThemeScope } from "../theme/ThemeScope";
import { SCRIM_COLOR } from "../theme/tokens";
import { AppText } from "./AppText";
import { ToastHost } from "./ToastHost";

interface SheetContentProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  titleIcon?: ReactNode;
  /** Set when children bring their own list, which must not be nested in a ScrollView. */
  hasOwnScroll?: boolean;
}

function SheetContent({ title, onClose, titleIcon, hasOwnScroll, children }: SheetContentProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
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
  );
}

interface SheetProps extends SheetContentProps {
  /** False closes the Sheet without unmounting it, which onIosDismissed requires. */
  isVisible?: boolean;
  /** Called when iOS has finished the closing animation. */
  onIosDismissed?: () => void;
}

/**
 * A bottom sheet, open while it is mounted. A route may open in the tap that closes it, because the navigator waits
 * for the dismissal. Another Sheet, a system picker or the share sheet may not, because iOS drops their presentation:
 * change the content of one Sheet, or keep it open beneath them.
 */
export function Sheet({ isVisible = true, onIosDismissed, ...contentProps }: SheetProps) {
  const { onClose } = contentProps;
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();

  // A link or a notification can open another screen, which a Sheet would cover on iOS.
  useEffect(() => navigation.addListener("blur", () => onClose()), [navigation, onClose]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      // On iOS a modal that supports landscape would also rotate the portrait screen beneath it.
      supportedOrientations={width > height ? ["portrait", "landscape"] : ["portrait"]}
      onRequestClose={onClose}
      onDismiss={onIosDismissed}
    >
      {/* The Sheet fills the window even when its screen is an iOS modal, whose top inset is 0. */}
      <SafeAreaProvider>
        <ThemeScope>
          <SheetContent {...contentProps} />
          <ToastHost />
        </ThemeScope>
      </SafeAreaProvider>
    </Modal>
  );
}
