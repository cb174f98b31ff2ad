import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const SCREEN_PADDING = 16;

/** True inside the tab navigator, whose bar already covers the bottom safe area. */
export const HasTabBarContext = createContext(false);

export function useContentPadding(): { padding: number; paddingBottom: number } {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(HasTabBarContext);
  return { padding: SCREEN_PADDING, paddingBottom: SCREEN_PADDING + (hasTabBar ? 0 : insets.bottom) };
}
