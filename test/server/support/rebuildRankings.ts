import { h3 } from "@kickwatt/core/territory/h3";
import moment from "moment";

/** What a test knows about a verified, undeleted ride. The rebuild below shares no code with the server's SQL. */
export interface CountedRide {
  id: string;
  ownerId: string;
  isOwnerPrivate: boolean;
  startedAtMs: number;
  timeZone: string;
  scooterId: string;
  /** Like "city/2950159". Empty for a ride that is on no board. */
  scopes: string[];
  distanceM: number;
  topSpeedKmh: number;
  cellIds: string[];
  sharedCellIds: string[];
}

interface SeasonRange {
  id: string;
  startsAtMs: number;
  endsAtMs: number;
}

function listCalendarPeriods(localDate: string) {
  return [
    `day/${localDate}`,
    `week/${moment(localDate).format("GGGG-[W]WW")}`,
    `month/${localDate.slice(0, 7)}`,
  ];
}

function listPeriods({ startedAtMs, timeZone }: CountedRide, seasons: SeasonRange[]) {
  const keptPeriods = [-1, 0, 1, 2].flatMap((dayOffset) =>
    listCalendarPeriods(moment.utc().add(dayOffset, "days").format("YYYY-MM-DD")),
  );
  const localDate = new Date(startedAtMs).toLocaleDateString("sv", { timeZone });
  return [
    ...listCalendarPeriods(localDate).filter((period) => keptPeriods.includes(period)),
    ...seasons
      .filter((season) => season.startsAtMs <= startedAtMs && startedAtMs < season.endsAtMs)
      .map((season) => `season/${season.id}`),
  ];
}

/** The test sets these as the only badges' thresholds. */
export const BADGE_THRESHOLDS = { distance: 3500, rides: 4, longestRide: 1400, hexagons: 8 };

function listBadgeKeys(rides: CountedRide[], cellCounts: Record<string, number>) {
  return Object.keys(cellCounts).flatMap((ownerId) => {
    const distancesM = rides.filter((ride) => ride.ownerId === ownerId).map((ride) => ride.distanceM);
    const values = {
      distance: distancesM.reduce((sum, distanceM) => sum + distanceM),
      rides: distancesM.length,
      longestRide: Math.max(...distancesM),
      hexagons: cellCounts[ownerId],
    };
    return Object.keys(values).flatMap((code) =>
      values[code] >= BADGE_THRESHOLDS[code] ? `${ownerId}/${code}` : [],
    );
  });
}

/** Replays rides in order of their start, and returns what each table must hold, by key. */
export function rebuildRankings(rides: CountedRide[], seasons: SeasonRange[]) {
  const firstRideIds: Record<string, string> = {};
  const newCellCounts: Record<string, number> = {};
  const cellCounts: Record<string, number> = {};
  const odometersDm: Record<string, number> = {};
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
    odometersDm[ride.scooterId] = (odometersDm[ride.scooterId] ?? 0) + Math.round(ride.distanceM * 10);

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
  const badgeKeys = listBadgeKeys(rides, cellCounts).sort();
  return {
    firstRideIds,
    newCellCounts,
    cellCounts,
    territoryKeys,
    entries,
    heatRiderCounts,
    odometersDm,
    badgeKeys,
  };
}
