import { useRider } from "../../../services/useRider";
import { useRiderProfile } from "../../follows/api/riders";

/** True when the rider has a verified ride of any age. False while that is unknown. */
export function useHasEverRidden(): boolean {
  const totals = useRiderProfile(useRider().profileId).data?.profileDetails?.totals;
  return totals !== undefined && totals.rideCount > 0;
}
