import { MAX_SPEED_KMH, MIN_DISTANCE_M } from "@kickwatt/core/ride/thresholds";
import { rejectReasonSchema } from "@kickwatt/core/schemas/ride";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { getErrorCodeMessage } from "../../../api/errorMessages";
import { Notice } from "../../../components/Notice";
import { useFormatters } from "../../../services/useFormatters";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useUploadQueue } from "../../upload/hooks/useUploadQueue";
import { useEditAction } from "../edit/hooks/useEditAction";
import type { OwnRide } from "../hooks/useRideLookup";
import { STATUS_APPEARANCES } from "./UploadStatusChip";

/** Explains a pending or a rejected ride, and an edit that could not be sent yet. */
export function UploadStatusNotice({ ride, serverRide }: OwnRide) {
  const { t } = useTranslation("rides");
  const { formatSpeedLabel, formatShortDistanceLabel } = useFormatters();
  const uploadQueue = useUploadQueue();
  const isOnline = useIsOnline();
  const editAction = useEditAction({ ride, serverRide });
  const entry = useStore(uploadQueue.store, ({ entries }) =>
    entries.find(({ rideId }) => rideId === ride.id),
  );
  const isEditQueued = entry?.action === "edit";

  if (ride.status === "pending" || (isEditQueued && entry.failureCount > 0)) {
    const messageKey =
      `${isEditQueued ? "pendingEdit" : "pending"}${isOnline ? "Online" : "Offline"}` as const;
    const isOverQuota = entry?.errorCode === "upload_quota_exceeded";
    const retryAction = { label: t("retryNow"), onPress: () => uploadQueue.retryNow() };
    return (
      <Notice
        {...STATUS_APPEARANCES.pending}
        message={isOverQuota ? getErrorCodeMessage("upload_quota_exceeded") : t(messageKey)}
        action={isOnline ? retryAction : undefined}
      />
    );
  }

  if (ride.status === "verified") return null;

  const reason = rejectReasonSchema.safeParse(ride.rejectReason).data;
  const message = reason
    ? t(`rejectReason.${reason}`, {
        maxSpeed: formatSpeedLabel(MAX_SPEED_KMH, 0),
        minDistance: formatShortDistanceLabel(MIN_DISTANCE_M),
      })
    : t("uploadRefused", { reason: getErrorCodeMessage(ride.rejectReason) });
  // No range adds points, or distance to a ride of which nothing is left out.
  const isTooShort =
    reason === "too_few_points" || (reason === "distance_too_short" && ride.excludedRanges.length === 0);
  return (
    <Notice
      {...STATUS_APPEARANCES.rejected}
      title={t("rejectedTitle")}
      message={message}
      action={isTooShort ? undefined : editAction}
    />
  );
}
