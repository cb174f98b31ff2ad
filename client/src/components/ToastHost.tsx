import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { getTextColor } from "../theme/colors";
import { useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";
import type { ToastAppearance } from "./showToast";

function ToastCard({ text1, onPress, props }: ToastConfigParams<Partial<ToastAppearance>>) {
  const { colors } = useTheme();
  const { icon: Icon, tone } = props;
  // The library renders the card once before any toast is shown.
  if (!Icon || !tone) return null;
  return (
    <Pressable
      role="alert"
      onPress={onPress}
      className="min-h-14 w-11/12 max-w-md flex-row items-center gap-3 rounded-control border bg-surface px-4 py-3"
      style={{ borderColor: colors[tone] }}
    >
      <Icon size={22} color={getTextColor(colors, tone)} />
      <AppText variant="strong" className="flex-1">
        {text1}
      </AppText>
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: (params) => <ToastCard {...params} />,
  // A hidden toast stays mounted outside the screen.
  custom: ({ isVisible, props }: ToastConfigParams<{ renderContent: () => ReactNode }>) => (
    <View aria-hidden={!isVisible} className="w-11/12 max-w-md">
      {props.renderContent()}
    </View>
  ),
};

/** A native modal covers the root host, so each modal mounts its own. The host that was mounted last shows a toast. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast type="message" config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}
