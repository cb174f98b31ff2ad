import { voltStateSchema } from "@kickwatt/core/schemas/volt";
import { MINUTE_MS, SECOND_MS } from "@kickwatt/core/units/conversions";
import { type QueryClient, type QueryKey } from "@tanstack/react-query";
import { isNonRetryableError, type ApiClient } from "../../api/ApiClient";
import { reportUnexpectedError, subscribeToRetryTriggers } from "../../api/backgroundRequests";
import type { CrashReporter } from "../../ports/CrashReporter";
import { loadProfileStore, type ProfileStore } from "../../storage/profileStorage";
import type { VoltIntent } from "./core/voltState";
import { persistState } from "./persistState";
import { showRefusalToast } from "./showRefusalToast";
import { VoltSnapshotCache } from "./VoltSnapshotCache";

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

interface QueueDependencies {
  profileId: string;
  api: ApiClient;
  queryClient: QueryClient;
  crashReporter: CrashReporter;
  /** The queries to refetch after a volt. Lists of rides are not among them, because they read the snapshot. */
  affectedQueryKeys: readonly QueryKey[];
}

interface QueueState {
  intentsByRideId: Record<string, VoltIntent>;
}

/** Stores the rider's last intent for each ride and sends it, one request a ride at a time, until it is answered. */
export class VoltQueue {
  private readonly unsubscribe: () => void;
  private readonly inFlightRideIds = new Set<string>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private isStopped = false;

  static async startQueue(dependencies: QueueDependencies): Promise<VoltQueue> {
    const { profileId, crashReporter } = dependencies;
    return new VoltQueue(
      dependencies,
      await loadProfileStore<QueueState>(profileId, "voltQueue", { intentsByRideId: {} }),
      await VoltSnapshotCache.loadCache(profileId, crashReporter),
    );
  }

  private constructor(
    private readonly dependencies: QueueDependencies,
    readonly store: ProfileStore<QueueState>,
    readonly snapshots: VoltSnapshotCache,
  ) {
    this.unsubscribe = subscribeToRetryTriggers(() => this.retryNow());
    this.sendAllIntents();
  }

  /** Replaces the ride's intent. The store changes at once, and the request follows the write to storage. */
  enqueueIntent(rideId: string, intent: VoltIntent): void {
    void this.storeIntent(rideId, intent).then(() => this.processRide(rideId));
  }

  stopQueue(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    this.unsubscribe();
    this.snapshots.stopRecording();
  }

  private storeIntent(rideId: string, intent: VoltIntent): Promise<void> {
    const intentsByRideId = { ...this.store.getState().intentsByRideId, [rideId]: intent };
    return persistState(this.store, { intentsByRideId }, this.dependencies.crashReporter);
  }

  private retryNow(): void {
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    this.sendAllIntents();
  }

  private scheduleRetry(): void {
    if (this.isStopped || this.retryTimer !== undefined) return;
    this.retryTimer = setTimeout(() => this.sendAllIntents(), this.retryDelayMs);
    this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  private sendAllIntents(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    for (const rideId of Object.keys(this.store.getState().intentsByRideId)) void this.processRide(rideId);
  }

  /** Sends the ride's intent, and then any intent that replaced it while the request was in flight. */
  private async processRide(rideId: string): Promise<void> {
    if (this.inFlightRideIds.has(rideId)) return;
    this.inFlightRideIds.add(rideId);
    try {
      for (let intent = this.getIntent(rideId); intent; intent = this.getIntent(rideId)) {
        await this.sendIntent(rideId, intent);
      }
    } catch (error) {
      reportUnexpectedError(this.dependencies.crashReporter, error);
      const intent = this.getIntent(rideId);
      if (intent && !intent.hasFailed) void this.storeIntent(rideId, { ...intent, hasFailed: true });
      this.scheduleRetry();
    } finally {
      this.inFlightRideIds.delete(rideId);
    }
  }

  /** Rejects when the request has to be sent again. */
  private async sendIntent(rideId: string, intent: VoltIntent): Promise<void> {
    const { api, queryClient, affectedQueryKeys } = this.dependencies;
    try {
      const voltState = await api.sendRequest(voltStateSchema, {
        method: intent.hasVolted ? "POST" : "DELETE",
        path: `/rides/${rideId}/volt`,
      });
      if (this.isStopped) return;
      await this.snapshots.recordVoltResponse(rideId, voltState);
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      if (this.removeIntent(rideId, intent)) {
        for (const queryKey of affectedQueryKeys) void queryClient.invalidateQueries({ queryKey });
      }
    } catch (error) {
      if (!isNonRetryableError(error)) throw error;
      if (!this.removeIntent(rideId, intent)) return;
      showRefusalToast(intent, error);
      // The ride was deleted or hidden, so every list that holds it is out of date.
      void queryClient.invalidateQueries();
    }
  }

  /** Returns undefined after stopQueue, when the stored intents belong to the next sign-in's queue. */
  private getIntent(rideId: string): VoltIntent | undefined {
    return this.isStopped ? undefined : this.store.getState().intentsByRideId[rideId];
  }

  /** Returns false, and removes nothing, when the opposite intent has replaced sentIntent. */
  private removeIntent(rideId: string, sentIntent: VoltIntent): boolean {
    if (this.getIntent(rideId)?.hasVolted !== sentIntent.hasVolted) return false;
    const { [rideId]: _removedIntent, ...intentsByRideId } = this.store.getState().intentsByRideId;
    void persistState(this.store, { intentsByRideId }, this.dependencies.crashReporter);
    return true;
  }
}
