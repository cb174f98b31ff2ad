import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import type { Ride } from "@kickwatt/core/schemas/ride";
import { Mutex } from "async-mutex";
import { hasErrorCode, isNonRetryableError, type ApiClient } from "../../api/ApiClient";
import { reportUnexpectedError, subscribeToRetryTriggers } from "../../api/backgroundRequests";
import type { CrashReporter } from "../../ports/CrashReporter";
import type { LocalRideRepository } from "../../services/localRides/LocalRideRepository";
import { loadProfileStore, type ProfileStore } from "../../storage/profileStorage";
import { createQueueEntry, isSameRequest, type QueueEntry } from "./core/queueEntry";
import { getPollDelayMs, getRetryDelayMs } from "./core/retrySchedule";
import { findServerRide, uploadRide } from "./uploadRide";

/** If the server lost confirmed batches, as after a restore, no verdict comes until they are sent again. */
const POLLS_PER_RESEND = 20;

/** How the queue tells the rest of the app what it changed. */
export interface UploadListener {
  onLocalRidesChanged(): void;
  onServerRideDeleted(rideId: string): void;
  /** Called after a verdict, a refusal or a confirmed deletion. */
  onEntryCompleted(): void;
}

interface QueueDependencies {
  profileId: string;
  api: ApiClient;
  localRides: LocalRideRepository;
  crashReporter: CrashReporter;
  listener: UploadListener;
}

interface QueueState {
  entries: QueueEntry[];
}

/** Sends one rider's pending rides and ride deletions, one request at a time, until the server has answered each. */
export class UploadQueue {
  private readonly unsubscribe: () => void;
  private readonly recheckedRideIds = new Set<string>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly mutex = new Mutex();
  private isStopped = false;

  static async startQueue(dependencies: QueueDependencies): Promise<UploadQueue> {
    return new UploadQueue(
      dependencies,
      await loadProfileStore<QueueState>(dependencies.profileId, "uploadQueue", { entries: [] }),
    );
  }

  private constructor(
    private readonly dependencies: QueueDependencies,
    readonly store: ProfileStore<QueueState>,
  ) {
    this.unsubscribe = subscribeToRetryTriggers(() => this.retryNow());
    this.retryNow();
  }

  /** Picks up every pending ride from SQLite and makes all entries due, at any backoff step. */
  retryNow(): void {
    this.scheduleRun(async () => {
      const pendingRides = await this.dependencies.localRides.listPendingRides(this.dependencies.profileId);
      const { entries } = this.store.getState();
      const newRides = pendingRides.filter((ride) => !entries.some((entry) => entry.rideId === ride.id));
      this.setEntries([
        ...entries.map((entry) => ({ ...entry, dueAtMs: 0 })),
        ...newRides.map((ride) => createQueueEntry(ride.id, "upload")),
      ]);
    });
  }

  /**
   * Uploads rides again that have a verdict but are missing on the server, once per launch. The server refuses a ride
   * that was deleted on another phone, which deletes it here, and takes back a ride that it lost.
   */
  recheckRides(rideIds: string[]): void {
    const { entries } = this.store.getState();
    const newRideIds = rideIds.filter(
      (rideId) => !this.recheckedRideIds.has(rideId) && !entries.some((entry) => entry.rideId === rideId),
    );
    if (newRideIds.length === 0) return;
    for (const rideId of newRideIds) this.recheckedRideIds.add(rideId);
    this.setEntries([...entries, ...newRideIds.map((rideId) => createQueueEntry(rideId, "upload"))]);
    this.scheduleRun();
  }

  /** Deletes a ride from the phone now and from the server when it can. It replaces the ride's upload. */
  async enqueueRideDeletion(rideId: string): Promise<void> {
    const { localRides, profileId, listener } = this.dependencies;
    const otherEntries = this.store.getState().entries.filter((entry) => entry.rideId !== rideId);
    await this.store.setState({ entries: [...otherEntries, createQueueEntry(rideId, "delete")] });
    await localRides.deleteRide(profileId, rideId);
    listener.onLocalRidesChanged();
    this.scheduleRun();
  }

  stopQueue(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.unsubscribe();
  }

  private scheduleRun(prepareEntries?: () => Promise<void>): void {
    this.mutex
      .runExclusive(async () => {
        await prepareEntries?.();
        await this.processDueEntries();
      })
      .catch(this.dependencies.crashReporter.reportError);
  }

  private async processDueEntries(): Promise<void> {
    clearTimeout(this.timer);
    while (!this.isStopped) {
      const { entries } = this.store.getState();
      const nextDueAtMs = Math.min(...entries.map((entry) => entry.dueAtMs ?? Infinity));
      const entry = entries.find(({ dueAtMs }) => dueAtMs === nextDueAtMs);
      if (!entry) return;
      if (nextDueAtMs > Date.now()) {
        this.timer = setTimeout(() => this.scheduleRun(), nextDueAtMs - Date.now());
        return;
      }
      try {
        await (entry.action === "upload" ? this.sendUpload(entry) : this.sendDeletion(entry));
      } catch (error) {
        await this.handleFailure(entry, error);
      }
    }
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

  private async sendUpload(entry: QueueEntry): Promise<void> {
    const ride = await this.pollOrUploadRide(entry);
    if (!ride) return this.completeEntry(entry);

    const { status, rejectReason } = ride;
    if (status === "uploading") {
      this.updateEntry(entry, {
        failureCount: 0,
        pollCount: entry.pollCount + 1,
        dueAtMs: Date.now() + getPollDelayMs(entry.pollCount),
      });
    } else {
      await this.dependencies.localRides.updateVerdict(entry.rideId, { status, rejectReason });
      this.completeEntry(entry);
    }
  }

  private async sendDeletion(entry: QueueEntry): Promise<void> {
    const { api, localRides, profileId, listener } = this.dependencies;
    // Repeated here in case the process ended between storing the entry and deleting the ride.
    await localRides.deleteRide(profileId, entry.rideId);
    await api.sendRequest(emptyResponseSchema, { method: "DELETE", path: `/rides/${entry.rideId}` });
    listener.onServerRideDeleted(entry.rideId);
    this.completeEntry(entry);
  }

  private async handleFailure(entry: QueueEntry, error: unknown): Promise<void> {
    const { localRides, profileId, crashReporter } = this.dependencies;
    if (isNonRetryableError(error)) {
      if (hasErrorCode(error, "ride_deleted")) await localRides.deleteRide(profileId, entry.rideId);
      else await localRides.updateVerdict(entry.rideId, { status: "rejected", rejectReason: error.code });
      return this.completeEntry(entry);
    }

    reportUnexpectedError(crashReporter, error);
    const failureCount = entry.failureCount + 1;
    const delayMs = getRetryDelayMs(failureCount);
    this.updateEntry(entry, { failureCount, dueAtMs: delayMs === null ? null : Date.now() + delayMs });
  }

  private updateEntry(entry: QueueEntry, changes: Partial<QueueEntry>): void {
    this.setEntries(
      this.store
        .getState()
        .entries.map((other) => (isSameRequest(other, entry) ? { ...other, ...changes } : other)),
    );
  }

  private completeEntry(entry: QueueEntry): void {
    this.setEntries(this.store.getState().entries.filter((other) => !isSameRequest(other, entry)));
    this.dependencies.listener.onEntryCompleted();
  }

  private setEntries(entries: QueueEntry[]): void {
    if (!this.isStopped) this.store.setState({ entries });
  }
}
