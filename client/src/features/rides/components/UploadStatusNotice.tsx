import { MAX_SPEED_KMH } from "@kickwatt/core/ride/thresholds";
import { rejectReasonSchema } from "@kickwatt/core/schemas/ride";
import { useTranslation } from "react-i18next";
import { getErrorCodeMessage } from "../../../api/errorMessages";
import { Notice } from "../../../components/Notice";
import { useFormatters } from "../../../services/useFormatters";
import { useIsOnline } from "../../../hooks/useIsOnline";
import type { RideSummary } from "../../../services/localRides/localRide";
import { useUploadQueue } from "../../upload/hooks/useUploadQueue";
import { STATUS_APPEARANCES } from "./UploadStatusChip";

/** Explains a pending or a rejected ride. Renders nothing for a verified one. */
export function UploadStatusNotice({ ride }: { ride: RideSummary }) {
  const { t } = useTranslation("rides");
  const { formatSpeedLabel } = useFormatters();
  const uploadQueue = useUploadQueue();
  const isOnline = useIsOnline();
  if (ride.status === "verified") return null;

  if (ride.status === "pending") {
    const retryAction = { label: t("retryNow"), onPress: () => uploadQueue.retryNow() };
    return (
      <Notice
        {...STATUS_APPEARANCES.pending}
        message={t(isOnline ? "pendingOnline" : "pendingOffline")}
        action={isOnline ? retryAction : undefined}
      />
    );
  }

  const reason = rejectReasonSchema.safeParse(ride.rejectReason).data;
  const message = reason
    ? t(`rejectReason.${reason}`, { maxSpeed: formatSpeedLabel(MAX_SPEED_KMH, 0) })
    : t("uploadRefused", { reason: getErrorCodeMessage(ride.rejectReason) });
  return <Notice {...STATUS_APPEARANCES.rejected} title={t("rejectedTitle")} message={message} />;
}
