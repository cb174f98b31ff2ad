import { hasProAccess, HISTORY_DAYS } from "@kickwatt/core/entitlement/proFeatures";
import type { Profile } from "@kickwatt/core/schemas/profile";
import { rejectReasonSchema, type Ride } from "@kickwatt/core/schemas/ride";
import moment from "moment";
import type { RideSummary } from "../../../services/localRides/localRide";

export interface RideWeek {
  /** Monday 00:00 in the phone's time zone. */
  startMs: number;
  /** Later than startMs in the week in which the history window begins. */
  listedFromMs: number;
  rides: RideSummary[];
  /** Of the rides from listedFromMs on, without rejected ones. Null when some of them may be missing. */
  totals: { rideCount: number; distanceM: number; movingSeconds: number } | null;
}

/** Every ride that the server lists and that started after the returned time is in serverRides. */
export function getLoadedUntilMs(serverRides: Ride[], hasNextPage: boolean): number {
  const oldestRide = serverRides.at(-1);
  return hasNextPage && oldestRide ? Date.parse(oldestRide.startedAt) : -Infinity;
}

/** False for a pending ride, and for one whose upload the server refused and so never stored. */
export function hasServerVerdict({ status, rejectReason }: RideSummary): boolean {
  return status === "verified" || rejectReasonSchema.safeParse(rejectReason).success;
}

export function getHistoryDays(profile: Profile, nowMs: number): number {
  return HISTORY_DAYS[hasProAccess(profile, nowMs) ? "pro" : "free"];
}

/** The local rides that the server once held and no longer lists. */
export function listMissingRideIds(
  localRides: RideSummary[],
  serverRides: Ride[],
  loadedUntilMs: number,
): string[] {
  const serverRideIds = new Set(serverRides.map((ride) => ride.id));
  return localRides
    .filter(
      (ride) => hasServerVerdict(ride) && ride.startedAtMs > loadedUntilMs && !serverRideIds.has(ride.id),
    )
    .map((ride) => ride.id);
}

function computeTotals(rides: RideSummary[]): RideWeek["totals"] {
  const countedRides = rides.filter((ride) => ride.status !== "rejected");
  return {
    rideCount: countedRides.length,
    distanceM: countedRides.reduce((sum, ride) => sum + ride.metrics.distanceM, 0),
    movingSeconds: countedRides.reduce((sum, ride) => sum + ride.metrics.movingSeconds, 0),
  };
}

/** Groups rides by the ISO week of their start, keeping their order. */
export function groupRidesByWeek(
  rides: RideSummary[],
  loadedUntilMs: number,
  historyStartMs: number,
): RideWeek[] {
  const ridesByWeekStart = new Map<number, RideSummary[]>();
  for (const ride of rides) {
    const startMs = moment(ride.startedAtMs).startOf("isoWeek").valueOf();
    ridesByWeekStart.set(startMs, [...(ridesByWeekStart.get(startMs) ?? []), ride]);
  }
  return [...ridesByWeekStart].map(([startMs, weekRides]) => {
    // A pending ride is listed at any age, without the other rides of its week.
    const isInWindow = weekRides.every((ride) => ride.startedAtMs >= historyStartMs);
    const listedFromMs = isInWindow ? Math.max(startMs, historyStartMs) : startMs;
    const totals = isInWindow && listedFromMs > loadedUntilMs ? computeTotals(weekRides) : null;
    return { startMs, listedFromMs, rides: weekRides, totals };
  });
}
