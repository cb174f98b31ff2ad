import type { QueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { t } from "i18next";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { getErrorMessage } from "../../api/errorMessages";
import { showToast } from "../../components/showToast";
import type { RideRecorder } from "../recording/RideRecorder";
import type { UploadListener } from "../upload/EntrySender";
import { removeRideFromCachedList, replaceCachedRide, replaceRideInCachedList } from "./api/rideCache";
import { localRideKeys, rideKeys } from "./api/rideKeys";

/** Applies the upload queue's changes to the query cache and to the notice of a ride that finished itself. */
export function createUploadListener(queryClient: QueryClient, recorder: RideRecorder): UploadListener {
  return {
    onLocalRidesChanged: () => queryClient.invalidateQueries({ queryKey: localRideKeys.all }),
    onLocalRideDeleted: (rideId) => {
      if (recorder.store.getState().autoFinishNotice?.rideId === rideId) recorder.dismissAutoFinishNotice();
    },
    onServerRideEdited: async (ride) => {
      // A response that is in flight can predate the edit.
      await queryClient.cancelQueries({ queryKey: rideKeys.list });
      await queryClient.cancelQueries({ queryKey: rideKeys.detail(ride.id) });
      replaceCachedRide(queryClient, ride);
      replaceRideInCachedList(queryClient, ride);
    },
    onServerRideDeleted: (rideId) => removeRideFromCachedList(queryClient, rideId),
    onEditRefused: (rideId, error) =>
      showToast(`${t("edit.refused", { ns: "rides" })}. ${getErrorMessage(error)}`, {
        icon: CircleAlert,
        tone: "error",
        onPress: () => router.navigate(`/rides/${rideId}`),
      }),
    // A verdict, an edit or a deletion changes rides, rankings, territory, badges and maintenance.
    onEntryCompleted: () => void queryClient.invalidateQueries(),
  };
}
