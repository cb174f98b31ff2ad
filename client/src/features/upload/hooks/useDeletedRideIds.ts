import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useRider } from "../../../composition/useRider";

/** The own rides whose deletion is still queued. The server keeps listing them, so a list must leave them out. */
export function useDeletedRideIds(): string[] {
  return useStore(
    useRider().uploadQueue.store,
    useShallow(({ entries }) =>
      entries.filter(({ action }) => action === "delete").map(({ rideId }) => rideId),
    ),
  );
}
