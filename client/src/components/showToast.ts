import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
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

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { icon: CircleAlert, tone: "error" });
}
