import { ridePageSchema } from "@kickwatt/core/schemas/ride";
import { useInfiniteQuery } from "@tanstack/react-query";
import { CURSOR_PAGING } from "../../../api/paging";
import { useRider } from "../../../composition/useRider";

/** Followed riders' rides, newest first. */
export function useFeed() {
  const { api } = useRider();
  return useInfiniteQuery({
    queryKey: ["feed"],
    queryFn: ({ pageParam }) =>
      api.sendRequest(ridePageSchema, { method: "GET", path: "/feed", query: { cursor: pageParam } }),
    ...CURSOR_PAGING,
  });
}
