import { useMemo } from "react";
import { useTerritory } from "../api/territory";

/** The cells that the rider has unlocked, also offline. Null until they have loaded once. */
export function useUnlockedCellIds(): ReadonlySet<string> | null {
  const cellIds = useTerritory().data?.cellIds;
  return useMemo(() => (cellIds ? new Set(cellIds) : null), [cellIds]);
}
