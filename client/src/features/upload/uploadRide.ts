import { createPointBatches, createRideRequest } from "@kickwatt/core/ride/rideTransfer";
import type { RideRecording } from "@kickwatt/core/ride/verifyRide";
import { rideSchema, type Ride } from "@kickwatt/core/schemas/ride";
import { pointBatchResponseSchema } from "@kickwatt/core/schemas/rideUpload";
import { hasErrorCode, type ApiClient } from "../../api/ApiClient";

interface UploadProgress {
  sentBatchCount: number;
  onBatchSent?: (sentBatchCount: number) => void;
}

/** Returns null when the server answers 404. */
export async function findServerRide(api: ApiClient, rideId: string): Promise<Ride | null> {
  try {
    return await api.sendGet(rideSchema, `/rides/${rideId}`);
  } catch (error) {
    if (hasErrorCode(error, "not_found")) return null;
    throw error;
  }
}

/** Sends a ride and its remaining point batches, and returns the ride as the server held it before them. */
export async function uploadRide(
  api: ApiClient,
  recording: RideRecording & { id: string; scooterId: string },
  { sentBatchCount, onBatchSent }: UploadProgress = { sentBatchCount: 0 },
): Promise<Ride> {
  const body = createRideRequest(recording.id, recording.scooterId, recording);
  const ride = await api.sendRequest(rideSchema, { method: "POST", path: "/rides", body });
  if (ride.status !== "uploading") return ride;

  for (const [index, batch] of createPointBatches(recording.points).entries()) {
    if (index < sentBatchCount) continue;
    await api.sendRequest(pointBatchResponseSchema, {
      method: "POST",
      path: `/rides/${ride.id}/points`,
      body: batch,
    });
    onBatchSent?.(index + 1);
  }
  return ride;
}
