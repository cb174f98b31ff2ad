import type { RideVolts, VoltState } from "@kickwatt/core/schemas/volt";
import type { QueryCacheNotifyEvent, QueryKey } from "@tanstack/react-query";
import { z } from "zod";
import { loadProfileStore, type ProfileStore } from "../../storage/profileStorage";
import { findRideVolts } from "./core/findRideVolts";
import type { VoltSnapshot } from "./core/voltState";

/** The snapshots that a launch keeps. Each takes about 250 bytes. */
const MAX_RESTORED_SNAPSHOT_COUNT = 500;
const RIDE_LIST_QUERY_NAMES: unknown[] = ["feed", "rides", "profiles", "volts"];

const pagedDataSchema = z.object({ pages: z.array(z.unknown()) });

interface SnapshotState {
  snapshotsByRideId: Record<string, VoltSnapshot>;
}

function isRideQuery([name, ...parameters]: QueryKey): boolean {
  return name === "ride" ? parameters.length === 1 : RIDE_LIST_QUERY_NAMES.includes(name);
}

/**
 * The server's latest volts of each ride, whichever query delivered them, so that all screens agree.
 * A query gets its version when it is requested, and a volt when it is answered. A response that was requested
 * before a volt was answered therefore cannot undo it.
 */
export class VoltSnapshotCache {
  private readonly versionsByQuery = new WeakMap<object, number>();

  static async loadCache(profileId: string): Promise<VoltSnapshotCache> {
    const store = await loadProfileStore<SnapshotState>(profileId, "voltSnapshots", {
      snapshotsByRideId: {},
    });
    const newestEntries = Object.entries(store.getState().snapshotsByRideId)
      .sort(([, first], [, second]) => second.version - first.version)
      .slice(0, MAX_RESTORED_SNAPSHOT_COUNT);
    store.setState({ snapshotsByRideId: Object.fromEntries(newestEntries) });
    return new VoltSnapshotCache(store, Math.max(0, ...newestEntries.map(([, { version }]) => version)));
  }

  private constructor(
    readonly store: ProfileStore<SnapshotState>,
    private lastVersion: number,
  ) {}

  async recordVoltResponse(rideId: string, voltState: VoltState): Promise<void> {
    const { snapshotsByRideId } = this.store.getState();
    const volts = { ...snapshotsByRideId[rideId]?.volts, ...voltState };
    await this.store.setState({
      snapshotsByRideId: { ...snapshotsByRideId, [rideId]: { version: ++this.lastVersion, volts } },
    });
  }

  handleQueryEvent(event: QueryCacheNotifyEvent): void {
    if (event.type !== "updated" || !isRideQuery(event.query.queryKey)) return;
    const { query, action } = event;
    if (action.type === "fetch") this.versionsByQuery.set(query, ++this.lastVersion);
    // A manual update copies data that is already cached.
    if (action.type !== "success" || action.manual) return;

    const isNextPage = query.state.fetchMeta?.fetchMore !== undefined;
    const response = isNextPage ? pagedDataSchema.parse(action.data).pages.at(-1) : action.data;
    this.recordRides(findRideVolts(response), this.versionsByQuery.get(query) ?? 0);
  }

  private recordRides(rides: RideVolts[], version: number): void {
    if (rides.length === 0) return;
    const snapshotsByRideId = { ...this.store.getState().snapshotsByRideId };
    for (const { id, voltCount, hasVolted, recentVoltGivers } of rides) {
      if (version > (snapshotsByRideId[id]?.version ?? 0))
        snapshotsByRideId[id] = { version, volts: { voltCount, hasVolted, recentVoltGivers } };
    }
    this.store.setState({ snapshotsByRideId });
  }
}
