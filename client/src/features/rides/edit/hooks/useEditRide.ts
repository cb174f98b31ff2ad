import { useMutation } from "@tanstack/react-query";
import { showErrorToast } from "../../../../components/showToast";
import type { RideEdit } from "../../../upload/core/rideEdit";
import { useUploadQueue } from "../../../upload/hooks/useUploadQueue";

/** Edits an own ride, also offline. The mutation succeeds once the edit is stored on the phone. */
export function useEditRide(rideId: string) {
  const uploadQueue = useUploadQueue();
  return useMutation({
    mutationFn: (edit: RideEdit) => uploadQueue.enqueueRideEdit(rideId, edit),
    onError: showErrorToast,
  });
}
