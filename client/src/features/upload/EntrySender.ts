import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import type { Ride } from "@kickwatt/core/schemas/ride";
import { hasErrorCode, type ApiClient, type ResponseError } from "../../api/ApiClient";
import { summarizeServerRide } from "../../services/localRides/localRide";
import type { LocalRideRepository } from "../../services/localRides/LocalRideRepository";
import type { EntryProgress, QueueEntry } from "./core/queueEntry";
import { getPollDelayMs } from "./core/retrySchedule";
import { applyRideEdit, type QueuedRideEdit } from "./core/rideEdit";
import { createServerRide, findServerRide, updateServerRide, uploadRide } from "./uploadRide";

/** If the server lost confirmed batches, as after a restore, no verdict comes until they are sent again. */
const POLLS_PER_RESEND = 20;

/** How the queue tells the rest of the app what it changed. */
export interface UploadListener {
  /** Resolves once the app has read the local rides again. */
  onLocalRidesChanged(): Promise<void>;
  onLocalRideDeleted(rideId: string): void;
  onServerRideEdited(ride: Ride): Promise<void>;
  onServerRideDeleted(rideId: string): void;
  onEditRefused(rideId: string, error: ResponseError): void;
  /** Called after a verdict, a refusal, or a confirmed edit or deletion. */
  onEntryCompleted(): void;
}

export interface SenderDependencies {
  profileId: string;
  api: ApiClient;
  localRides: LocalRideRepository;
  listener: UploadListener;
}

/** Sends the requests of one queue entry and stores their outcome on the phone. */
export class EntrySender {
  constructor(
    private readonly dependencies: SenderDependencies,
    private readonly updateEntry: (entry: QueueEntry, progress: Partial<EntryProgress>) => void,
  ) {}

  /** Resolves with false while the entry waits for its ride's verdict. */
  async sendEntry(entry: QueueEntry): Promise<boolean> {
    if (entry.action === "upload") return this.sendUpload(entry);
    await (entry.action === "edit"
      ? this.sendEdit(entry.rideId, entry.edit)
      : this.sendDeletion(entry.rideId));
    return true;
  }

  /** A refused edit leaves nothing to revert, because only a confirmed edit is written to the ride. */
  async storeRefusal({ rideId, action }: QueueEntry, error: ResponseError): Promise<void> {
    const { localRides, listener } = this.dependencies;
    if (hasErrorCode(error, "ride_deleted")) {
      await this.deleteLocalRide(rideId);
      listener.onServerRideDeleted(rideId);
    } else if (action === "upload") {
      await localRides.markRideRejected(rideId, error.code);
    }
    if (action === "edit") listener.onEditRefused(rideId, error);
  }

  async deleteLocalRide(rideId: string): Promise<void> {
    const { localRides, profileId, listener } = this.dependencies;
    await localRides.deleteRide(profileId, rideId);
    listener.onLocalRideDeleted(rideId);
  }

  private async sendUpload(entry: QueueEntry): Promise<boolean> {
    const ride = await this.pollOrUploadRide(entry);
    if (ride?.status === "uploading") {
      this.updateEntry(entry, {
        failureCount: 0,
        errorCode: null,
        pollCount: entry.pollCount + 1,
        dueAtMs: Date.now() + getPollDelayMs(entry.pollCount),
      });
      return false;
    }
    if (ride) await this.dependencies.localRides.updateRide(summarizeServerRide(ride));
    return true;
  }

  /** Returns the ride as the server holds it, or null when the phone no longer has the recording to send. */
  private async pollOrUploadRide(entry: QueueEntry): Promise<Ride | null> {
    const { api, localRides, profileId } = this.dependencies;
    const isUploaded = entry.pollCount > 0;
    if (isUploaded && entry.pollCount % POLLS_PER_RESEND !== 0) {
      const ride = await findServerRide(api, entry.rideId);
      if (ride) return ride;
    }

    const recording = await localRides.findRecording(profileId, entry.rideId);
    if (!recording) return null;
    const sentBatchCount = isUploaded ? 0 : entry.sentBatchCount;
    // If a request below fails, the retry must continue the upload and not poll.
    this.updateEntry(entry, { sentBatchCount, pollCount: 0 });
    return uploadRide(api, recording, {
      sentBatchCount,
      onBatchSent: (batchCount) => this.updateEntry(entry, { sentBatchCount: batchCount }),
    });
  }

  private async sendEdit(rideId: string, edit: QueuedRideEdit): Promise<void> {
    const { localRides, profileId, listener } = this.dependencies;
    const serverRide = await this.updateOrCreateServerRide(rideId, edit);
    if (!serverRide) return listener.onServerRideDeleted(rideId);

    const localRide = await localRides.findRide(profileId, rideId);
    if (localRide) {
      // The server has no metrics until it has all points.
      await localRides.updateRide(
        serverRide.status === "uploading"
          ? { ...applyRideEdit(localRide, edit), status: "pending", rejectReason: null }
          : summarizeServerRide(serverRide),
      );
    }
    await Promise.all([listener.onLocalRidesChanged(), listener.onServerRideEdited(serverRide)]);
  }

  /** Returns null when neither the server nor this phone holds the ride. */
  private async updateOrCreateServerRide(rideId: string, edit: QueuedRideEdit): Promise<Ride | null> {
    const { api, localRides, profileId } = this.dependencies;
    const ride = await updateServerRide(api, rideId, edit);
    if (ride) return ride;

    const recording = await localRides.findRecording(profileId, rideId);
    if (!recording) return null;
    await createServerRide(api, { ...recording, ...edit.changes });
    // An earlier POST that timed out can have arrived meanwhile. The server then ignored the fields of this one.
    return updateServerRide(api, rideId, edit);
  }

  private async sendDeletion(rideId: string): Promise<void> {
    const { api, listener } = this.dependencies;
    // Repeated here in case the process ended between storing the entry and deleting the ride.
    await this.deleteLocalRide(rideId);
    await api.sendRequest(emptyResponseSchema, { method: "DELETE", path: `/rides/${rideId}` });
    listener.onServerRideDeleted(rideId);
  }
}
