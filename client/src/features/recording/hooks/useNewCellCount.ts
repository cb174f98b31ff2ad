import { useMemo } from "react";
import { useUnlockedCellIds } from "../../territory/hooks/useUnlockedCellIds";
import { useLiveRide } from "./useLiveRide";

/** The hexagons that the running ride will unlock. 0 until the rider's territory has loaded. */
export function useNewCellCount(): number {
  const unlockedCellIds = useUnlockedCellIds();
  const crossedCellIds = useLiveRide((ride) => ride.crossedCellIds);
  return useMemo(() => {
    if (!crossedCellIds || !unlockedCellIds) return 0;
    return crossedCellIds.filter((cellId) => !unlockedCellIds.has(cellId)).length;
  }, [crossedCellIds, unlockedCellIds]);
}
