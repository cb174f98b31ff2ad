import { useScooters } from "../../garage/api/scooters";
import { useScooterNames } from "../../garage/hooks/useScooterNames";
import type { OwnRide } from "./useRideLookup";

/** The names of a ride's scooter, where known. A scooter that has left the garage has no nickname. */
export function useRideScooterNames({ ride, serverRide }: OwnRide): {
  nickname: string | null;
  modelName: string | null;
} {
  const { formatModelName } = useScooterNames();
  const scooter = useScooters().data?.find(({ id }) => id === ride.scooterId);
  const garageModelName = scooter ? `${scooter.model.brand} ${scooter.model.model}` : null;
  const modelName = serverRide?.scooterModelName ?? garageModelName;
  return { nickname: scooter?.nickname || null, modelName: modelName && formatModelName(modelName) };
}
