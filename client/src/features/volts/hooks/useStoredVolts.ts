import { useStore } from "zustand";
import { useRider } from "../../../composition/useRider";
import type { StoredVolts } from "../core/voltState";

export function useStoredVolts(rideId: string): StoredVolts {
  const { voltQueue } = useRider();
  return {
    snapshot: useStore(voltQueue.snapshots.store, (state) => state.snapshotsByRideId[rideId]),
    intent: useStore(voltQueue.store, (state) => state.intentsByRideId[rideId]),
  };
}
