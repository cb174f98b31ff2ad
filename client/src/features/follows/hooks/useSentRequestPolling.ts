import { MINUTE_MS, SECOND_MS } from "@kickwatt/core/units/conversions";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { flattenPages } from "../../../api/paging";
import { useRider } from "../../../services/useRider";
import { createFollowListOptions, SENT_REQUESTS } from "../api/follows";

const POLL_INTERVAL_MS = 3 * SECOND_MS;
/** Friends who add each other in person answer within this time. A later answer arrives with a normal refetch. */
const POLL_DURATION_MS = 2 * MINUTE_MS;

/** Polls for the answer to a new follow request, and refetches every query when a request has been answered. */
export function useSentRequestPolling(): void {
  const { api, queryClient } = useRider();
  const { data } = useInfiniteQuery({
    ...createFollowListOptions(api, SENT_REQUESTS),
    refetchInterval: ({ state }) => {
      const [newestRequest] = flattenPages(state.data);
      const isNew = newestRequest && Date.now() - Date.parse(newestRequest.createdAt) < POLL_DURATION_MS;
      return isNew ? POLL_INTERVAL_MS : false;
    },
  });
  const pendingCount = data?.pages[0]?.totalCount ?? 0;
  const previousCount = useRef(pendingCount);

  useEffect(() => {
    if (pendingCount < previousCount.current) void queryClient.invalidateQueries();
    previousCount.current = pendingCount;
  }, [pendingCount, queryClient]);
}
