import type { RideVolts, VoltState } from "@kickwatt/core/schemas/volt";
import type { QueryCacheNotifyEvent, QueryKey } from "@tanstack/react-query";
import { z } from "zod";
import type { CrashReporter } from "../../ports/CrashReporter";
import { loadProfileStore, type ProfileStore } from "../../storage/profileStorage";
import { findRideVolts } from "./core/findRideVolts";
import type { VoltSnapshot } from "./core/voltState";
import { persistState } from "./persistState";

/** The snapshots that a launch keeps. Each takes up to about 350 bytes. */
const MAX_RESTORED_SNAPSHOT_COUNT = 500;
const RIDE_LIST_QUERY_NAMES: unknown[] = ["feed", "rides", "profiles", "volts"];

const pagedDataSchema = z.object({ pages: z.array(z.unknown()) });

interface SnapshotState {
  snapshotsByRideId: Record<string, VoltSnapshot>;
}

interface QueryFetch {
  version: number;
  /** The cached pages that a next-page fetch returns again without requesting them. */
  reusedPageCount: number;
}

function getPages(pagedData: unknown): unknown[] {
  return pagedDataSchema.safeParse(pagedData).data?.pages ?? [];
}

/** Must be true for every query whose rides reach VoltControls. Other responses, such as tracks, are too large to search. */
function isRideQuery([name, ...parameters]: QueryKey): boolean {
  return name === "ride" ? parameters.length === 1 : RIDE_LIST_QUERY_NAMES.includes(name);
}

/**
 * The server's latest volts of each ride, whichever query delivered them, so that all screens agree.
 * A query gets its version when it is requested, and a volt when it is answered. A response that was requested
 * before a volt was answered therefore cannot undo it.
 */
export class VoltSnapshotCache {
  private readonly fetchesByQuery = new WeakMap<object, QueryFetch>();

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

  handleQueryEvent(event: QueryCacheNotifyEvent): void {
    if (event.type !== "updated" || !isRideQuery(event.query.queryKey)) return;
    const { query, action } = event;
    if (action.type === "fetch") {
      const reusedPageCount = action.meta?.fetchMore ? getPages(query.state.data).length : 0;
      this.fetchesByQuery.set(query, { version: ++this.lastVersion, reusedPageCount });
    }

    const queryFetch = this.fetchesByQuery.get(query);
    // A manual update copies data that is already cached.
    if (action.type !== "success" || action.manual || !queryFetch) return;
    const { version, reusedPageCount } = queryFetch;
    const response = reusedPageCount > 0 ? getPages(action.data).slice(reusedPageCount) : action.data;
    this.recordRides(findRideVolts(response), version);
  }

  private recordRides(rides: RideVolts[], version: number): void {
    if (rides.length === 0) return;
    const snapshotsByRideId = { ...this.store.getState().snapshotsByRideId };
    for (const { id, voltCount, hasVolted, recentVoltGivers } of rides) {
      if (version > (snapshotsByRideId[id]?.version ?? 0)) {
        snapshotsByRideId[id] = { version, volts: { voltCount, hasVolted, recentVoltGivers } };
      }
    }
    void persistState(this.store, { snapshotsByRideId }, this.crashReporter);
  }
}
