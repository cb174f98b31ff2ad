import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/showToast";
import { useRider } from "../../../services/useRider";
import { useServices } from "../../../services/useServices";
import { navigateBack } from "../../../components/navigateBack";
import { useUploadQueue } from "../../upload/hooks/useUploadQueue";
import { deleteDownloadedPoints } from "../api/rideTrack";

/** Deletes an own ride, also offline, and leaves its report. */
export function useDeleteRide() {
  const { t } = useTranslation("rides");
  const { sharing } = useServices();
  const { responseCache } = useRider();
  const uploadQueue = useUploadQueue();
  return useMutation({
    mutationFn: async (rideId: string) => {
      // An exported GPX file holds the ride's points too.
      await sharing.deleteSharedFiles();
      await deleteDownloadedPoints(responseCache, rideId);
      await uploadQueue.enqueueRideDeletion(rideId);
    },
    onSuccess: () => {
      navigateBack();
      showToast(t("deletion.done"));
    },
  });
}
