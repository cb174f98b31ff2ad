import { useStore } from "zustand";
import type { StoredVolts } from "../core/voltState";
import { useVoltQueue } from "./useVoltQueue";

export function useStoredVolts(rideId: string): StoredVolts {
  const voltQueue = useVoltQueue();
  return {
    snapshot: useStore(voltQueue.snapshots.store, (state) => state.snapshotsByRideId[rideId]),
    intent: useStore(voltQueue.store, (state) => state.intentsByRideId[rideId]),
  };
}
