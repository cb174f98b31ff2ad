import type { Scooter } from "@kickwatt/core/schemas/scooter";
import { useSetting } from "../../../services/settings/useSetting";
import { useScooters } from "../api/scooters";

/** The scooter for the next ride, or null while the garage is empty or not loaded. */
export function useSelectedScooter(): Scooter | null {
  const [selectedScooterId] = useSetting("selectedScooterId");
  const activeScooters = useScooters().data?.filter((scooter) => scooter.active) ?? [];
  return activeScooters.find((scooter) => scooter.id === selectedScooterId) ?? activeScooters[0] ?? null;
}
