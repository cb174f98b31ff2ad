import { Mutex } from "async-mutex";
import { isNonRetryableError, ResponseError } from "../../api/ApiClient";
import { reportUnexpectedError, subscribeToRetryTriggers } from "../../api/backgroundRequests";
import type { CrashReporter } from "../../ports/CrashReporter";
import { loadProfileStore, type ProfileStore } from "../../storage/profileStorage";
import {
  createQueueEntry,
  findNextEntry,
  insertEditEntry,
  isSameRequest,
  type EntryProgress,
  type QueueEntry,
} from "./core/queueEntry";
import { getRetryDelayMs } from "./core/retrySchedule";
import type { RideEdit } from "./core/rideEdit";
import { EntrySender, type SenderDependencies } from "./EntrySender";

interface QueueDependencies extends SenderDependencies {
  crashReporter: CrashReporter;
}

interface QueueState {
  entries: QueueEntry[];
  /** Kept until the rider dismisses it, because a refusal can arrive long after the edit. */
  editRefusals: { rideId: string; errorCode: string | null }[];
}

/** Sends one rider's pending rides, edits and deletions, one request at a time, until the server has answered each. */
export class UploadQueue {
  private readonly unsubscribe: () => void;
  private readonly sender: EntrySender;
  private readonly recheckedRideIds = new Set<string>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly mutex = new Mutex();
  private isStopped = false;

  static async startQueue(dependencies: QueueDependencies): Promise<UploadQueue> {
    return new UploadQueue(
      dependencies,
      await loadProfileStore<QueueState>(dependencies.profileId, "uploadQueue", {
        entries: [],
        editRefusals: [],
      }),
    );
  }

  private constructor(
    private readonly dependencies: QueueDependencies,
    readonly store: ProfileStore<QueueState>,
  ) {
    this.sender = new EntrySender(dependencies, (entry, progress) => this.updateEntry(entry, progress));
    this.unsubscribe = subscribeToRetryTriggers(() => this.retryNow());
    this.retryNow();
  }

  /** Picks up every pending ride from SQLite and makes all entries due, at any backoff step. */
  retryNow(): void {
    this.scheduleRun(async () => {
      await this.enqueuePendingRides();
      this.setEntries(this.store.getState().entries.map((entry) => ({ ...entry, dueAtMs: 0 })));
    });
  }

  /**
   * Uploads rides again that have a verdict but are missing on the server, once per launch. The server refuses a ride
   * that was deleted on another phone, which deletes it here, and takes back a ride that it lost.
   */
  recheckRides(rideIds: string[]): void {
    const addedRideIds = this.enqueueUploads(rideIds.filter((rideId) => !this.recheckedRideIds.has(rideId)));
    for (const rideId of addedRideIds) this.recheckedRideIds.add(rideId);
    if (addedRideIds.length > 0) this.scheduleRun();
  }

  /** Resolves once edit is stored. Screens display it on top of the ride until the server has answered. */
  async enqueueRideEdit(rideId: string, edit: RideEdit): Promise<void> {
    const queuedEdit = { ...edit, editedAtMs: Date.now() };
    await this.store.setState(({ entries }) => ({ entries: insertEditEntry(entries, rideId, queuedEdit) }));
    this.dismissEditRefusal(rideId);
    this.retryNow();
  }

  dismissEditRefusal(rideId: string): void {
    this.store.setState(({ editRefusals }) => ({
      editRefusals: editRefusals.filter((refusal) => refusal.rideId !== rideId),
    }));
  }

  /** Deletes a ride from the phone now and from the server when it can. It replaces the ride's upload and edits. */
  async enqueueRideDeletion(rideId: string): Promise<void> {
    const otherEntries = this.store.getState().entries.filter((entry) => entry.rideId !== rideId);
    await this.store.setState({ entries: [...otherEntries, createQueueEntry(rideId, { action: "delete" })] });
    this.dismissEditRefusal(rideId);
    await this.sender.deleteLocalRide(rideId);
    void this.dependencies.listener.onLocalRidesChanged();
    this.scheduleRun();
  }

  stopQueue(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.unsubscribe();
  }

  private async enqueuePendingRides(): Promise<void> {
    const pendingRides = await this.dependencies.localRides.listPendingRides(this.dependencies.profileId);
    this.enqueueUploads(pendingRides.map((ride) => ride.id));
  }

  /** Skips the rides whose upload or deletion is queued, and returns the ids of the others. */
  private enqueueUploads(rideIds: string[]): string[] {
    const { entries } = this.store.getState();
    const newRideIds = rideIds.filter(
      (rideId) => !entries.some((entry) => entry.rideId === rideId && entry.action !== "edit"),
    );
    const newEntries = newRideIds.map((rideId) => createQueueEntry(rideId, { action: "upload" }));
    if (newEntries.length > 0) this.setEntries([...entries, ...newEntries]);
    return newRideIds;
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
      const entry = findNextEntry(this.store.getState().entries);
      if (!entry) return;
      const delayMs = (entry.dueAtMs ?? 0) - Date.now();
      if (delayMs > 0) {
        this.timer = setTimeout(() => this.scheduleRun(), delayMs);
        return;
      }
      try {
        if (await this.sender.sendEntry(entry)) this.completeEntry(entry);
      } catch (error) {
        await this.handleFailure(entry, error);
      }
      // An edit can make a ride pending whose upload was refused.
      if (entry.action === "edit") await this.enqueuePendingRides();
    }
  }

  private async handleFailure(entry: QueueEntry, error: unknown): Promise<void> {
    // The entry stays stored, so the rider's next sign-in sends it again.
    if (this.isStopped) return;
    if (isNonRetryableError(error)) {
      await this.sender.storeRefusal(entry, error);
      // A deleted ride has no report in which the rider could dismiss its refusal.
      if (entry.action === "edit" && error.code !== "ride_deleted") {
        const refusal = { rideId: entry.rideId, errorCode: error.code };
        this.store.setState(({ editRefusals }) => ({ editRefusals: [refusal, ...editRefusals] }));
      }
      return this.completeEntry(entry);
    }

    reportUnexpectedError(this.dependencies.crashReporter, error);
    const failureCount = entry.failureCount + 1;
    const delayMs = getRetryDelayMs(failureCount);
    this.updateEntry(entry, {
      failureCount,
      errorCode: error instanceof ResponseError ? error.code : null,
      dueAtMs: delayMs === null ? null : Date.now() + delayMs,
    });
  }

  private updateEntry(entry: QueueEntry, progress: Partial<EntryProgress>): void {
    this.setEntries(
      this.store
        .getState()
        .entries.map((other) => (isSameRequest(other, entry) ? { ...other, ...progress } : other)),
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
