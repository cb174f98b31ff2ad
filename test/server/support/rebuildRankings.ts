import { h3 } from "@kickwatt/core/territory/h3";
import moment from "moment";

/** What a test knows about a verified, undeleted ride. The rebuild below shares no code with the server's SQL. */
export interface CountedRide {
  id: string;
  ownerId: string;
  isOwnerPrivate: boolean;
  startedAtMs: number;
  timeZone: string;
  /** Like "city/2950159". */
  scopes: string[];
  distanceM: number;
  /** 0 when it is not ranked. */
  topSpeedKmh: number;
  cellIds: string[];
  sharedCellIds: string[];
}

interface SeasonRange {
  id: string;
  startsAtMs: number;
  endsAtMs: number;
}

function listPeriods({ startedAtMs, timeZone }: CountedRide, seasons: SeasonRange[]) {
  const localDate = new Date(startedAtMs).toLocaleDateString("sv", { timeZone });
  return [
    `day/${localDate}`,
    `week/${moment(localDate).format("GGGG-[W]WW")}`,
    `month/${localDate.slice(0, 7)}`,
    ...seasons
      .filter((season) => season.startsAtMs <= startedAtMs && startedAtMs < season.endsAtMs)
      .map((season) => `season/${season.id}`),
  ];
}

/** Replays rides in order of their start, and returns what each table must hold, by key. */
export function rebuildRankings(rides: CountedRide[], seasons: SeasonRange[]) {
  const firstRideIds: Record<string, string> = {};
  const newCellCounts: Record<string, number> = {};
  const cellCounts: Record<string, number> = {};
  const entries: Record<
    string,
    { distanceDm: number; topSpeedKmh: number; cellCount: number; rideCount: number }
  > = {};
  const heatRiderIds: Record<string, Set<string>> = {};

  for (const ride of [...rides].sort((a, b) => a.startedAtMs - b.startedAtMs)) {
    const newCellKeys = ride.cellIds
      .map((cellId) => `${ride.ownerId}/${cellId}`)
      .filter((key) => !firstRideIds[key]);
    for (const key of newCellKeys) firstRideIds[key] = ride.id;
    newCellCounts[ride.id] = newCellKeys.length;
    cellCounts[ride.ownerId] = (cellCounts[ride.ownerId] ?? 0) + newCellKeys.length;

    const entryKeys = listPeriods(ride, seasons).flatMap((period) =>
      ride.scopes.map((scope) => `${ride.ownerId}/${period}/${scope}`),
    );
    for (const key of entryKeys) {
      const entry = (entries[key] ??= { distanceDm: 0, topSpeedKmh: 0, cellCount: 0, rideCount: 0 });
      entry.distanceDm += Math.round(ride.distanceM * 10);
      entry.topSpeedKmh = Math.max(entry.topSpeedKmh, ride.topSpeedKmh);
      entry.cellCount += newCellKeys.length;
      entry.rideCount += 1;
    }

    if (ride.isOwnerPrivate) continue;
    for (const cellId of ride.sharedCellIds) (heatRiderIds[cellId] ??= new Set()).add(ride.ownerId);
  }

  const heatRiderCounts: Record<string, number> = {};
  for (const [cellId, riderIds] of Object.entries(heatRiderIds)) {
    for (const id of [cellId, h3.cellToParent(cellId, 8), h3.cellToParent(cellId, 7)]) {
      heatRiderCounts[id] = Math.max(heatRiderCounts[id] ?? 0, riderIds.size);
    }
  }
  const territoryKeys = Object.keys(firstRideIds).sort();
  return { firstRideIds, newCellCounts, cellCounts, territoryKeys, entries, heatRiderCounts };
}
