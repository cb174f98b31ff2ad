import {
  createPointBatches,
  createRideRequest,
  formatExcludedRanges,
} from "@kickwatt/core/ride/rideTransfer";
import type { RideRecording } from "@kickwatt/core/ride/verifyRide";
import { rideSchema, type Ride } from "@kickwatt/core/schemas/ride";
import { pointBatchResponseSchema, type EditRideRequest } from "@kickwatt/core/schemas/rideUpload";
import { hasErrorCode, type ApiClient } from "../../api/ApiClient";
import type { EditableRideFields } from "../../services/localRides/localRide";
import type { QueuedRideEdit } from "./core/rideEdit";

type UploadedRecording = RideRecording & Partial<EditableRideFields> & { id: string; scooterId: string };

interface UploadProgress {
  sentBatchCount: number;
  onBatchSent?: (sentBatchCount: number) => void;
}

function convertNotFoundToNull(error: unknown): null {
  if (hasErrorCode(error, "not_found")) return null;
  throw error;
}

/** Returns null when the server does not hold the ride. */
export function findServerRide(api: ApiClient, rideId: string): Promise<Ride | null> {
  return api.sendGet(rideSchema, `/rides/${rideId}`).catch(convertNotFoundToNull);
}

/** Returns null when the server does not hold the ride. */
export function updateServerRide(
  api: ApiClient,
  rideId: string,
  { changes: { excludedRanges, ...changes }, editedAtMs }: QueuedRideEdit,
): Promise<Ride | null> {
  const body: EditRideRequest = {
    ...changes,
    ...(excludedRanges && { excludedRanges: formatExcludedRanges(excludedRanges) }),
    editedAt: new Date(editedAtMs).toISOString(),
  };
  return api
    .sendRequest(rideSchema, { method: "PATCH", path: `/rides/${rideId}`, body })
    .catch(convertNotFoundToNull);
}

/** Sends a ride without its points. The server changes nothing if it holds the ride already. */
export function createServerRide(api: ApiClient, recording: UploadedRecording): Promise<Ride> {
  const { id, scooterId, title, isHiddenFromOthers } = recording;
  const body = { ...createRideRequest(id, scooterId, recording), title, isHiddenFromOthers };
  return api.sendRequest(rideSchema, { method: "POST", path: "/rides", body });
}

async function sendPointBatches(
  api: ApiClient,
  recording: UploadedRecording,
  { sentBatchCount, onBatchSent }: UploadProgress,
): Promise<void> {
  const batches = createPointBatches(recording.points);
  // The last batch is always sent, because its response shows whether the server still holds the earlier ones.
  const skippedBatchCount = Math.min(sentBatchCount, batches.length - 1);
  for (const [index, batch] of batches.entries()) {
    if (index < skippedBatchCount) continue;
    const { receivedPointCount } = await api.sendRequest(pointBatchResponseSchema, {
      method: "POST",
      path: `/rides/${recording.id}/points`,
      body: batch,
    });
    if (skippedBatchCount > 0 && receivedPointCount < batch.startIndex + batch.points.length) {
      return sendPointBatches(api, recording, { sentBatchCount: 0, onBatchSent });
    }
    onBatchSent?.(index + 1);
  }
}

/** Sends a ride and its remaining point batches, and returns the ride as the server held it before them. */
export async function uploadRide(
  api: ApiClient,
  recording: UploadedRecording,
  progress: UploadProgress = { sentBatchCount: 0 },
): Promise<Ride> {
  const ride = await createServerRide(api, recording);
  if (ride.status === "uploading") await sendPointBatches(api, recording, progress);
  return ride;
}
