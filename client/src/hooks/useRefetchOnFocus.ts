import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useRider } from "../composition/useRider";

/**
 * Whenever the screen gains focus, refetches the stale, mounted queries whose key starts with queryName.
 * A tab stays mounted, so returning to it refetches nothing by itself.
 */
export function useRefetchOnFocus(queryName: string): void {
  const { queryClient } = useRider();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: [queryName], type: "active", stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient, queryName]),
  );
}
