import type { PropsWithChildren } from "react";
import { KeyboardAvoidingView, Platform } from "react-native";
import { useTheme } from "../theme/useTheme";

/** The root of every screen. On iOS, ScrollContent and PagedList make room for the keyboard themselves. */
export function Screen({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === "android"}
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
