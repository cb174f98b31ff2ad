import { activityPageSchema, unreadActivitySchema } from "@kickwatt/core/schemas/activity";
import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { CURSOR_PAGING } from "../../../api/paging";
import { useRider } from "../../../composition/useRider";

export const ACTIVITY_LIST_KEY = ["activity", "list"];
const UNREAD_ACTIVITY_KEY = ["activity", "unread"];

export function useActivityList() {
  const { api } = useRider();
  return useInfiniteQuery({
    queryKey: ACTIVITY_LIST_KEY,
    queryFn: ({ pageParam }) =>
      api.sendRequest(activityPageSchema, { method: "GET", path: "/activity", query: { cursor: pageParam } }),
    ...CURSOR_PAGING,
    staleTime: 0,
  });
}

/** Polling pauses while the app is in the background. */
export function useUnreadActivity({ pollIntervalMs }: { pollIntervalMs?: number } = {}) {
  const { api } = useRider();
  return useQuery({
    queryKey: UNREAD_ACTIVITY_KEY,
    queryFn: () => api.sendRequest(unreadActivitySchema, { method: "GET", path: "/activity/unread" }),
    refetchInterval: pollIntervalMs,
    refetchOnWindowFocus: "always",
  });
}

export function useMarkActivityRead() {
  const { api, queryClient } = useRider();
  return useMutation({
    mutationFn: (readUntil: string) =>
      api.sendRequest(emptyResponseSchema, { method: "PUT", path: "/activity/read", body: { readUntil } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: UNREAD_ACTIVITY_KEY }),
  });
}
