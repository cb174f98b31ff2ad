import type { QueryClient } from "@tanstack/react-query";
import type { UploadListener } from "../upload/UploadQueue";
import { localRideKeys } from "./api/rideKeys";
import { removeRideFromCachedList } from "./api/rideListCache";

/** Applies the upload queue's changes to the query cache. */
export function createUploadListener(queryClient: QueryClient): UploadListener {
  return {
    onLocalRidesChanged: () => void queryClient.invalidateQueries({ queryKey: localRideKeys.all }),
    onServerRideDeleted: (rideId) => removeRideFromCachedList(queryClient, rideId),
    // A verdict or a deletion changes rides, rankings, territory, badges and maintenance.
    onEntryCompleted: () => void queryClient.invalidateQueries(),
  };
}
