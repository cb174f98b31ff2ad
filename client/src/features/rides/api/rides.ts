import { ridePageSchema, rideSchema } from "@kickwatt/core/schemas/ride";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { CURSOR_PAGING } from "../../../api/paging";
import { useRider } from "../../../composition/useRider";

/** The own rides that the server lists, newest first. */
export function useServerRides() {
  const { api } = useRider();
  return useInfiniteQuery({
    queryKey: ["rides"],
    queryFn: ({ pageParam }) =>
      api.sendRequest(ridePageSchema, { method: "GET", path: "/rides", query: { cursor: pageParam } }),
    ...CURSOR_PAGING,
  });
}

/** Any ride that the rider may see. */
export function useServerRide(rideId: string, { isEnabled = true } = {}) {
  const { api } = useRider();
  return useQuery({
    queryKey: ["ride", rideId],
    queryFn: () =>
      api.sendRequest(rideSchema, { method: "GET", path: `/rides/${encodeURIComponent(rideId)}` }),
    enabled: isEnabled,
  });
}
