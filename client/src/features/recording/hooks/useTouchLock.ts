import { useSetting } from "../../../services/settings/useSetting";
import { useHaptics } from "../../../services/useHaptics";
import { useLiveRide } from "./useLiveRide";

/** The lock survives a restart and ends with its ride. */
export function useTouchLock() {
  const playEffect = useHaptics();
  const rideId = useLiveRide((ride) => ride.id);
  const [lockedRideId, setLockedRideId] = useSetting("touchLockedRideId");
  const isLocked = rideId !== null && rideId === lockedRideId;

  function toggleLock() {
    playEffect("selection");
    setLockedRideId(isLocked ? null : rideId);
  }

  return { isLocked, toggleLock };
}
