import type { RideVolts, VoltState } from "@kickwatt/core/schemas/volt";
import type { CrashReporter } from "../../ports/CrashReporter";
import { loadProfileStore, type ProfileStore } from "../../storage/profileStorage";
import type { VoltSnapshot } from "./core/voltState";
import { persistState } from "./persistState";

/** The snapshots that a launch keeps. Each takes up to about 350 bytes. */
const MAX_RESTORED_SNAPSHOT_COUNT = 500;

interface SnapshotState {
  snapshotsByRideId: Record<string, VoltSnapshot>;
}

/**
 * The server's latest volts of each ride, whichever query delivered them, so that all screens agree.
 * A query gets its version when it is requested, and a volt when it is answered. A response that was requested
 * before a volt was answered therefore cannot undo it.
 */
export class VoltSnapshotCache {
  private isStopped = false;

  static async loadCache(profileId: string, crashReporter: CrashReporter): Promise<VoltSnapshotCache> {
    const store = await loadProfileStore<SnapshotState>(profileId, "voltSnapshots", {
      snapshotsByRideId: {},
    });
    const newestEntries = Object.entries(store.getState().snapshotsByRideId)
      .sort(([, first], [, second]) => second.version - first.version)
      .slice(0, MAX_RESTORED_SNAPSHOT_COUNT);
    void persistState(store, { snapshotsByRideId: Object.fromEntries(newestEntries) }, crashReporter);
    const lastVersion = Math.max(0, ...newestEntries.map(([, snapshot]) => snapshot.version));
    return new VoltSnapshotCache(store, crashReporter, lastVersion);
  }

  private constructor(
    readonly store: ProfileStore<SnapshotState>,
    private readonly crashReporter: CrashReporter,
    private lastVersion: number,
  ) {}

  recordVoltResponse(rideId: string, voltState: VoltState): Promise<void> {
    const snapshotsByRideId = { ...this.store.getState().snapshotsByRideId };
    const volts = { ...snapshotsByRideId[rideId]?.volts, ...voltState };
    snapshotsByRideId[rideId] = { version: ++this.lastVersion, volts };
    return persistState(this.store, { snapshotsByRideId }, this.crashReporter);
  }

  /** Calls sendRequest, records the rides that selectRides finds in its response, and returns the response. */
  async recordRequest<Response>(
    sendRequest: () => Promise<Response>,
    selectRides: (response: Response) => RideVolts[],
  ): Promise<Response> {
    const version = ++this.lastVersion;
    const response = await sendRequest();
    this.recordRides(selectRides(response), version);
    return response;
  }

  deleteSnapshots(rideIds: string[]): void {
    if (this.isStopped || rideIds.length === 0) return;
    const entries = Object.entries(this.store.getState().snapshotsByRideId);
    const snapshotsByRideId = Object.fromEntries(entries.filter(([rideId]) => !rideIds.includes(rideId)));
    void persistState(this.store, { snapshotsByRideId }, this.crashReporter);
  }

  /** After sign-out, a late response must not overwrite the snapshots that the next sign-in has stored. */
  stopRecording(): void {
    this.isStopped = true;
  }

  private recordRides(rides: RideVolts[], version: number): void {
    if (this.isStopped || rides.length === 0) return;
    const snapshotsByRideId = { ...this.store.getState().snapshotsByRideId };
    for (const { id, voltCount, hasVolted, recentVoltGivers } of rides) {
      if (version > (snapshotsByRideId[id]?.version ?? 0)) {
        snapshotsByRideId[id] = { version, volts: { voltCount, hasVolted, recentVoltGivers } };
      }
    }
    void persistState(this.store, { snapshotsByRideId }, this.crashReporter);
  }
}
