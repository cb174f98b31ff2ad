import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useUploadQueue } from "./useUploadQueue";

/** The own rides whose deletion is still queued. The server keeps listing them, so a list must leave them out. */
export function useDeletedRideIds(): string[] {
  return useStore(
    useUploadQueue().store,
    useShallow(({ entries }) =>
      entries.filter(({ action }) => action === "delete").map(({ rideId }) => rideId),
    ),
  );
}
