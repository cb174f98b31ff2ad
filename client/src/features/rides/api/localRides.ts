import { DAY_MS } from "@kickwatt/core/units/conversions";
import { useQuery } from "@tanstack/react-query";
import { MEMORY_ONLY } from "../../../api/queryClient";
import { useRider } from "../../../services/useRider";
import { useServices } from "../../../services/useServices";
import { useHistoryDays } from "../hooks/useHistoryDays";
import { localRideKeys } from "./rideKeys";

/** The rides on this phone inside the rider's history window, and every pending ride. */
export function useLocalRides() {
  const { localRides } = useServices();
  const { profileId } = useRider();
  const historyDays = useHistoryDays();
  return useQuery({
    queryKey: localRideKeys.list(historyDays),
    queryFn: () => localRides.listRecentRides(profileId, Date.now() - historyDays * DAY_MS),
    ...MEMORY_ONLY,
  });
}

/** data is null for a ride that was not recorded on this phone. */
export function useLocalRide(rideId: string) {
  const { localRides } = useServices();
  const { profileId } = useRider();
  return useQuery({
    queryKey: localRideKeys.detail(rideId),
    queryFn: () => localRides.findRide(profileId, rideId),
    ...MEMORY_ONLY,
  });
}
