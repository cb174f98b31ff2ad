import { useCallback } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { RideSummary } from "../../../services/localRides/localRide";
import { applyRideEdit } from "../core/rideEdit";
import { useUploadQueue } from "./useUploadQueue";

/** Returns a function that applies the edits of a ride that the server has not answered yet. */
export function useQueuedEdits(): (ride: RideSummary) => RideSummary {
  const editEntries = useStore(
    useUploadQueue().store,
    useShallow(({ entries }) => entries.filter((entry) => entry.action === "edit")),
  );
  return useCallback(
    (ride) =>
      editEntries
        .filter((entry) => entry.rideId === ride.id)
        .reduce((editedRide, entry) => applyRideEdit(editedRide, entry.edit), ride),
    [editEntries],
  );
}
