import { useStore } from "zustand";
import { useRider } from "../../../services/useRider";
import type { AutoFinishedRide, LiveRide, RecordingFault } from "../core/liveRide";
import { useRecorder } from "./useRecorder";

/** Selects one primitive of the running ride, so that a fix renders only what changed. Null when no ride runs. */
export function useLiveRide<Value>(selectValue: (ride: LiveRide) => Value): Value | null {
  return useStore(useRecorder().store, ({ ride }) => (ride ? selectValue(ride) : null));
}

export function useIsRideRunning(): boolean {
  return useLiveRide((ride) => ride.id) !== null;
}

export function useRecordingFault(): RecordingFault | null {
  return useStore(useRecorder().store, ({ fault }) => fault);
}

/** The signed-in rider's ride that finished itself, until they dismiss the notice. */
export function useAutoFinishedRide(): AutoFinishedRide | null {
  const { profileId } = useRider();
  const ride = useStore(useRecorder().store, ({ autoFinishedRide }) => autoFinishedRide);
  return ride?.profileId === profileId ? ride : null;
}
