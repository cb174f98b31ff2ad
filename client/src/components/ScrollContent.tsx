import type { PropsWithChildren } from "react";
import { ScrollView } from "react-native";
import { useContentPadding } from "./useContentPadding";
import { useRefreshControl } from "./useRefreshControl";

interface ScrollContentProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  gap?: number;
}

/** A screen's scrolling body, clear of the keyboard and the home bar. */
export function ScrollContent({ onRefresh, gap = 12, children }: PropsWithChildren<ScrollContentProps>) {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{ ...contentPadding, gap, flexGrow: 1 }}
    >
      {children}
    </ScrollView>
  );
}
