import { useState } from "react";
import { RefreshControl } from "react-native";
import { useTheme } from "../theme/useTheme";

/** The spinner follows the pull alone, so a background refetch does not move the content. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
