import type { Scooter } from "@kickwatt/core/schemas/scooter";
import { useScooters } from "../../garage/api/scooters";
import { useLiveRide } from "./useLiveRide";

/** The running ride's scooter. Null when the garage has not loaded or the scooter was removed. */
export function useRunningRideScooter(): Scooter | null {
  const scooterId = useLiveRide((ride) => ride.scooterId);
  return useScooters().data?.find((scooter) => scooter.id === scooterId) ?? null;
}
