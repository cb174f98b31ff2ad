import { Stack } from "expo-router";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ToastHost } from "../components/ToastHost";
import { useStackOptions } from "./useStackOptions";

/** An iOS modal starts below the status bar, so it measures its own safe area. */
export function ModalLayout() {
  return (
    <SafeAreaProvider>
      <Stack screenOptions={useStackOptions()} />
      <ToastHost />
    </SafeAreaProvider>
  );
}
