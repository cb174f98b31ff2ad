import { emptyResponseSchema } from "@kickwatt/core/schemas/common";
import { focusManager, onlineManager, type QueryClient } from "@tanstack/react-query";
import { hasErrorCode, isFinalRefusal, ResponseError, type ApiClient } from "../../api/ApiClient";
import type { AppServices } from "../../composition/createAppServices";
import { NetworkError } from "../../ports/HttpClient";
import { loadProfileStore, type ProfileStore } from "../../storage/profileStorage";
import { removeRideFromCachedList } from "../rides/api/rideListCache";
import { createQueueEntry, isSameRequest, type QueueEntry } from "./core/queueEntry";
import { getPollDelayMs, getRetryDelayMs } from "./core/retrySchedule";
import { uploadRide } from "./uploadRide";

/** If the server lost confirmed batches, as after a restore, no verdict comes until they are sent again. */
const POLLS_PER_RESEND = 20;

interface QueueDependencies extends Pick<AppServices, "localRides" | "recorder" | "crashReporter"> {
  profileId: string;
  api: ApiClient;
  queryClient: QueryClient;
}

interface QueueState {
  entries: QueueEntry[];
}

/** Sends one rider's pending rides and ride deletions, one request at a time, until the server has answered each. */
export class UploadQueue {
  private readonly unsubscribeFunctions: (() => void)[];
  private readonly recheckedRideIds = new Set<string>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastRun: Promise<void> = Promise.resolve();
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
    this.unsubscribeFunctions = [
      onlineManager.subscribe((isOnline) => isOnline && this.retryNow()),
      focusManager.subscribe((isFocused) => isFocused && this.retryNow()),
      dependencies.recorder.store.subscribe(({ ride }, previous) => {
        if (ride || !previous.ride) return;
        void dependencies.queryClient.invalidateQueries({ queryKey: ["localRides"] });
        this.retryNow();
      }),
    ];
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
    const { localRides, profileId, queryClient } = this.dependencies;
    const otherEntries = this.store.getState().entries.filter((entry) => entry.rideId !== rideId);
    await this.store.setState({ entries: [...otherEntries, createQueueEntry(rideId, "delete")] });
    await localRides.deleteRide(profileId, rideId);
    void queryClient.invalidateQueries({ queryKey: ["localRides"] });
    this.scheduleRun();
  }

  stopQueue(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
  }

  private scheduleRun(prepareEntries?: () => Promise<void>): void {
    this.lastRun = this.lastRun
      .then(prepareEntries)
      .then(() => this.processDueEntries())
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

  private async sendUpload(entry: QueueEntry): Promise<void> {
    const { api, localRides, profileId } = this.dependencies;
    const recording = await localRides.findRecording(profileId, entry.rideId);
    if (!recording) return this.completeEntry(entry);

    const { status, rejectReason } = await uploadRide(api, recording, {
      sentBatchCount: (entry.pollCount + 1) % POLLS_PER_RESEND === 0 ? 0 : entry.sentBatchCount,
      onBatchSent: (sentBatchCount) => this.updateEntry(entry, { sentBatchCount }),
    });
    if (status === "uploading") {
      this.updateEntry(entry, {
        failureCount: 0,
        pollCount: entry.pollCount + 1,
        dueAtMs: Date.now() + getPollDelayMs(entry.pollCount),
      });
    } else {
      await localRides.updateVerdict(entry.rideId, { status, rejectReason });
      this.completeEntry(entry);
    }
  }

  private async sendDeletion(entry: QueueEntry): Promise<void> {
    const { api, localRides, profileId, queryClient } = this.dependencies;
    // Repeated here in case the process ended between storing the entry and deleting the ride.
    await localRides.deleteRide(profileId, entry.rideId);
    await api.sendRequest(emptyResponseSchema, { method: "DELETE", path: `/rides/${entry.rideId}` });
    removeRideFromCachedList(queryClient, entry.rideId);
    this.completeEntry(entry);
  }

  private async handleFailure(entry: QueueEntry, error: unknown): Promise<void> {
    const { localRides, profileId, crashReporter } = this.dependencies;
    if (isFinalRefusal(error)) {
      if (hasErrorCode(error, "ride_deleted")) await localRides.deleteRide(profileId, entry.rideId);
      else await localRides.updateVerdict(entry.rideId, { status: "rejected", rejectReason: error.code });
      return this.completeEntry(entry);
    }

    if (!(error instanceof NetworkError || error instanceof ResponseError)) crashReporter.reportError(error);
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
    // A verdict or a deletion changes rides, rankings, territory, badges and maintenance.
    void this.dependencies.queryClient.invalidateQueries();
  }

  private setEntries(entries: QueueEntry[]): void {
    if (!this.isStopped) this.store.setState({ entries });
  }
}
