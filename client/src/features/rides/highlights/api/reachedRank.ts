import { rideRankSchema } from "@kickwatt/core/schemas/highlight";
import type { Ride } from "@kickwatt/core/schemas/ride";
import { useQuery } from "@tanstack/react-query";
import { useRider } from "../../../../services/useRider";

/** The key holds what an edit of the ride changes. */
export function useReachedRank({ id, distanceM, unrankedReason }: Ride) {
  const { api } = useRider();
  return useQuery({
    queryKey: ["reachedRank", id, distanceM, unrankedReason],
    queryFn: async () => (await api.sendGet(rideRankSchema, `/rides/${id}/rank`)).reachedRank,
  });
}
