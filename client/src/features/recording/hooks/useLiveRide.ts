import { useStore } from "zustand";
import type { AutoFinishNotice } from "../../../services/localRides/localRide";
import { useRider } from "../../../services/useRider";
import type { LiveRide } from "../core/liveRide";
import type { RecordingFault } from "../core/recorderState";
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

/** The top speed of the bus, train or car that is being left out. Null without one, and in a manual pause. */
export function useTransitSpeedKmh(): number | null {
  return useLiveRide(({ state, transit }) =>
    transit && state !== "manualPause" ? transit.topSpeedKmh : null,
  );
}

/** True while the Ride screen must make room for the storage notice or the transit notice. */
export function useHasRideNotice(): boolean {
  const fault = useRecordingFault();
  return useTransitSpeedKmh() !== null || fault === "storage";
}

/** Null unless the notice is about a ride of the signed-in rider. */
export function useAutoFinishNotice(): AutoFinishNotice | null {
  const { profileId } = useRider();
  const notice = useStore(useRecorder().store, ({ autoFinishNotice }) => autoFinishNotice);
  return notice?.profileId === profileId ? notice : null;
}
