import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { getErrorCodeMessage } from "../../../../api/errorMessages";
import { Notice } from "../../../../components/Notice";
import { useUploadQueue } from "../../../upload/hooks/useUploadQueue";

/** Says why the server refused the latest refused edit of a ride, until the rider dismisses it. */
export function EditRefusalNotice({ rideId }: { rideId: string }) {
  const { t } = useTranslation("rides");
  const uploadQueue = useUploadQueue();
  const refusal = useStore(uploadQueue.store, (state) =>
    state.editRefusals.find((other) => other.rideId === rideId),
  );
  if (!refusal) return null;
  return (
    <Notice
      icon={CircleAlert}
      tone="error"
      title={t("edit.refused")}
      message={getErrorCodeMessage(refusal.errorCode)}
      action={{ label: t("edit.dismiss"), onPress: () => uploadQueue.dismissEditRefusal(rideId) }}
    />
  );
}
