import { voltGiverPageSchema } from "@kickwatt/core/schemas/volt";
import { useInfiniteQuery } from "@tanstack/react-query";
import { CURSOR_PAGING } from "../../../api/paging";
import { MEMORY_ONLY } from "../../../api/queryClient";
import { useRider } from "../../../services/useRider";
import { useVoltQueue } from "../hooks/useVoltQueue";

export const voltKeys = { givers: (rideId: string) => ["volts", rideId] as const };

/** The riders who gave a ride a volt, newest first. Fetched on every mount, so that it matches the latest count. */
export function useVoltGivers(rideId: string) {
  const { api } = useRider();
  const { snapshots } = useVoltQueue();
  return useInfiniteQuery({
    queryKey: voltKeys.givers(rideId),
    queryFn: ({ pageParam }) =>
      snapshots.recordRequest(
        () => api.sendGet(voltGiverPageSchema, `/rides/${rideId}/volts`, { cursor: pageParam }),
        (page) => [page.ride, ...page.items.flatMap((giver) => giver.latestRide ?? [])],
      ),
    ...CURSOR_PAGING,
    ...MEMORY_ONLY,
    staleTime: 0,
  });
}
