import moment from "moment";
import type { RideSummary } from "../../../services/localRides/localRide";

const DAYS_PER_WEEK = 7;

export interface WeekDistances {
  totalM: number;
  /** Monday to Sunday, in the phone's time zone. */
  days: { startMs: number; distanceM: number }[];
}

/** A ride counts on the day of its start. Pending rides count and rejected ones do not. */
export function computeWeekDistances(rides: RideSummary[], weekStartMs: number): WeekDistances {
  const getDayStartMs = (dayIndex: number) => moment(weekStartMs).add(dayIndex, "days").valueOf();
  const sumDistancesM = (startMs: number, endMs: number) =>
    rides
      .filter(
        ({ status, startedAtMs }) => status !== "rejected" && startedAtMs >= startMs && startedAtMs < endMs,
      )
      .reduce((sum, ride) => sum + ride.metrics.distanceM, 0);

  return {
    totalM: sumDistancesM(weekStartMs, getDayStartMs(DAYS_PER_WEEK)),
    days: Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
      const startMs = getDayStartMs(dayIndex);
      return { startMs, distanceM: sumDistancesM(startMs, getDayStartMs(dayIndex + 1)) };
    }),
  };
}
