import { useStore } from "zustand";
import { useServices } from "../../../composition/useServices";
import type { LiveRide } from "../core/liveRide";

/** Selects one primitive of the running ride, so that a fix renders only what changed. Null when no ride runs. */
export function useLiveRide<Value>(selectValue: (ride: LiveRide) => Value): Value | null {
  return useStore(useServices().recorder.store, ({ ride }) => (ride ? selectValue(ride) : null));
}

export function useIsRideRunning(): boolean {
  return useLiveRide((ride) => ride.id) !== null;
}
