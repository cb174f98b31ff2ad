import { voltGiverPageSchema } from "@kickwatt/core/schemas/volt";
import { useInfiniteQuery } from "@tanstack/react-query";
import { CURSOR_PAGING } from "../../../api/paging";
import { MEMORY_ONLY } from "../../../api/queryClient";
import { useRider } from "../../../composition/useRider";

/** The riders who gave a ride a volt, newest first. Fetched on every mount, so that it matches the latest count. */
export function useVoltGivers(rideId: string) {
  const { api } = useRider();
  return useInfiniteQuery({
    queryKey: ["volts", rideId],
    queryFn: ({ pageParam }) =>
      api.sendRequest(voltGiverPageSchema, {
        method: "GET",
        path: `/rides/${rideId}/volts`,
        query: { cursor: pageParam },
      }),
    ...CURSOR_PAGING,
    ...MEMORY_ONLY,
    staleTime: 0,
  });
}
