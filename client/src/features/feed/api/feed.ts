import { ridePageSchema } from "@kickwatt/core/schemas/ride";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { CURSOR_PAGING } from "../../../api/paging";
import { useRider } from "../../../composition/useRider";

/** Followed riders' rides, newest first. */
export function useFeed() {
  const { api, queryClient } = useRider();

  // A tab stays mounted, so returning to it does not refetch by itself.
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey: ["feed"], stale: true }, { cancelRefetch: false });
    }, [queryClient]),
  );

  return useInfiniteQuery({
    queryKey: ["feed"],
    queryFn: ({ pageParam }) =>
      api.sendRequest(ridePageSchema, { method: "GET", path: "/feed", query: { cursor: pageParam } }),
    ...CURSOR_PAGING,
  });
}
