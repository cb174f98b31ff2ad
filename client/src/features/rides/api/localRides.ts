import { HISTORY_DAYS } from "@kickwatt/core/entitlement/proFeatures";
import { verifyRide } from "@kickwatt/core/ride/verifyRide";
import { DAY_MS } from "@kickwatt/core/units/conversions";
import { useQuery } from "@tanstack/react-query";
import { MEMORY_ONLY } from "../../../api/queryClient";
import { useRider } from "../../../composition/useRider";
import { useServices } from "../../../composition/useServices";
import { useIsPro } from "../../billing/hooks/useIsPro";

/** The rides on this phone inside the rider's history window, and every pending ride. */
export function useLocalRides() {
  const { localRides } = useServices();
  const { profileId } = useRider();
  const historyDays = HISTORY_DAYS[useIsPro() ? "pro" : "free"];
  return useQuery({
    queryKey: ["localRides", historyDays],
    queryFn: () => localRides.listRecentRides(profileId, Date.now() - historyDays * DAY_MS),
    ...MEMORY_ONLY,
  });
}

/** data is null for a ride that was not recorded on this phone. */
export function useLocalRide(rideId: string) {
  const { localRides } = useServices();
  const { profileId } = useRider();
  return useQuery({
    queryKey: ["localRides", rideId],
    queryFn: () => localRides.findRide(profileId, rideId),
    ...MEMORY_ONLY,
  });
}

/** The engine's result for a ride recorded on this phone. */
export function useLocalRideResult(rideId: string) {
  const { localRides } = useServices();
  const { profileId } = useRider();
  return useQuery({
    queryKey: ["rideResult", rideId],
    queryFn: async () => {
      const recording = await localRides.findRecording(profileId, rideId);
      return recording && verifyRide(recording);
    },
    staleTime: "static",
    ...MEMORY_ONLY,
  });
}
