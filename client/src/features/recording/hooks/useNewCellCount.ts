import { useMemo } from "react";
import { useUnlockedCellIds } from "../../territory/hooks/useUnlockedCellIds";
import { NewCellCounter } from "../core/NewCellCounter";
import { useLiveRide } from "./useLiveRide";

/** The hexagons that the running ride will unlock. 0 until the rider's territory has loaded. */
export function useNewCellCount(): number {
  const unlockedCellIds = useUnlockedCellIds();
  const crossedCellIds = useLiveRide((ride) => ride.crossedCellIds);
  const counter = useMemo(
    () => crossedCellIds && unlockedCellIds && new NewCellCounter(crossedCellIds, unlockedCellIds),
    [crossedCellIds, unlockedCellIds],
  );
  return useLiveRide(() => counter?.countNewCells()) ?? 0;
}
