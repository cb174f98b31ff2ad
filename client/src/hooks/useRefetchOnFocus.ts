import { useQueryClient, type QueryKey } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

/**
 * Whenever the screen gains focus, refetches the stale, mounted queries whose key starts with queryKey, a constant.
 * A tab stays mounted, so returning to it refetches nothing by itself.
 */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey, type: "active", stale: true }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
