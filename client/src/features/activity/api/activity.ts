import { ACTIVITY_KINDS, activityPageSchema, unreadActivitySchema } from "@kickwatt/core/schemas/activity";
import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import type { ApiClient } from "../../../api/ApiClient";
import { CURSOR_PAGING } from "../../../api/paging";
import { useRider } from "../../../services/useRider";

const ALL_KINDS = ACTIVITY_KINDS.join(",");

export const activityKeys = {
  all: ["activity"],
  list: ["activity", "list"],
  unread: ["activity", "unread"],
} as const;

export function useActivityList() {
  const { api } = useRider();
  return useInfiniteQuery({
    queryKey: activityKeys.list,
    queryFn: ({ pageParam }) =>
      api.sendGet(activityPageSchema, "/activity", { kinds: ALL_KINDS, cursor: pageParam }),
    ...CURSOR_PAGING,
    staleTime: 0,
  });
}

export function fetchUnreadActivity(api: ApiClient) {
  return api.sendGet(unreadActivitySchema, "/activity/unread", { kinds: ALL_KINDS });
}

/** Polling pauses while the app is in the background. */
export function useUnreadActivity({ pollIntervalMs }: { pollIntervalMs?: number } = {}) {
  const { api } = useRider();
  return useQuery({
    queryKey: activityKeys.unread,
    queryFn: () => fetchUnreadActivity(api),
    refetchInterval: pollIntervalMs,
    refetchOnWindowFocus: "always",
  });
}

export function useMarkActivityRead() {
  const { api, queryClient } = useRider();
  return useMutation({
    mutationFn: (readUntil: string) =>
      api.sendRequest(emptyResponseSchema, { method: "PUT", path: "/activity/read", body: { readUntil } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: activityKeys.unread }),
  });
}
