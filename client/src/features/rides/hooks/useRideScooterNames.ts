import { useScooters } from "../../garage/api/scooters";
import { useScooterNames } from "../../garage/hooks/useScooterNames";
import type { OwnRide } from "./useRideLookup";

/** The names of a ride's scooter, where known. A scooter that has left the garage has no nickname. */
export function useRideScooterNames({ ride, serverRide }: OwnRide): {
  nickname: string | null;
  /** The nickname, or else the model. */
  displayName: string | null;
} {
  const { formatModelName, getScooterNames } = useScooterNames();
  const scooter = useScooters().data?.find(({ id }) => id === ride.scooterId);
  if (scooter) return { nickname: scooter.nickname || null, displayName: getScooterNames(scooter).title };
  const isKnownToServer = serverRide?.scooterId === ride.scooterId;
  return {
    nickname: null,
    displayName: isKnownToServer ? formatModelName(serverRide.scooterModelName) : null,
  };
}
