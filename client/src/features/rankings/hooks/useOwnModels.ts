import type { ScooterModel } from "@kickwatt/core/schemas/scooter";
import { useScooters } from "../../garage/api/scooters";

/** The distinct models in the rider's garage, most recently used first. */
export function useOwnModels(): ScooterModel[] {
  const scooters = useScooters().data ?? [];
  return [...new Map(scooters.map(({ model }) => [model.id, model])).values()];
}
