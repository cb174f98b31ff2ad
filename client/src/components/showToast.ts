import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { getErrorMessage } from "../api/errorMessages";
import type { ColorToken } from "../theme/tokens";

export interface ToastAppearance {
  icon: LucideIcon;
  tone: ColorToken;
}

export function showToast(
  message: string,
  options: Partial<ToastAppearance> & { onPress?: () => void } = {},
): void {
  const { icon = CircleCheck, tone = "primary", onPress } = options;
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    text1: message,
    props: { icon, tone } satisfies ToastAppearance,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}

/** Long enough to read a toast and then tap a control in it. */
const CUSTOM_TOAST_DURATION_MS = 8000;

/** Shows content, which may hold controls, in place of the standard card. A screen reader announces message. */
export function showCustomToast(message: string, content: ReactNode): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: "custom",
    text1: message,
    // The library serializes its props, which fails for an element.
    props: { renderContent: () => content },
    visibilityTime: CUSTOM_TOAST_DURATION_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { icon: CircleAlert, tone: "error" });
}
