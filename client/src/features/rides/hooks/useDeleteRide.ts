import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/showToast";
import { useRider } from "../../../composition/useRider";
import { useServices } from "../../../composition/useServices";
import { navigateBack } from "../../../navigation/navigateBack";
import { deleteDownloadedPoints } from "../api/rideTrack";

/** Deletes an own ride, also offline, and leaves its report. */
export function useDeleteRide() {
  const { t } = useTranslation("rides");
  const { sharing } = useServices();
  const rider = useRider();
  return useMutation({
    mutationFn: async (rideId: string) => {
      // An exported GPX file holds the ride's points too.
      await sharing.deleteSharedFiles();
      await deleteDownloadedPoints(rider, rideId);
      await rider.uploadQueue.enqueueRideDeletion(rideId);
    },
    onSuccess: () => {
      navigateBack();
      showToast(t("deletion.done"));
    },
  });
}
