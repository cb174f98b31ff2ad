import { useProfile } from "../../../services/useRider";
import { useSetting } from "../../../services/settings/useSetting";
import { exceedsSpeedAlert, isSpeedAlertActive } from "../core/speedAlert";
import { useLiveRide } from "./useLiveRide";

/** The rider's limit in km/h while the speed is above it outside pauses and transit, and null otherwise. */
export function useExceededSpeedAlert(): number | null {
  const { units } = useProfile();
  const [limitKmh] = useSetting("speedAlertKmh");
  return useLiveRide((ride) =>
    isSpeedAlertActive(ride) && exceedsSpeedAlert(ride.speedKmh, limitKmh, units) ? limitKmh : null,
  );
}
