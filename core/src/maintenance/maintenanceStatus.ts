import { roundToDecimals } from "../units/conversions";
import { countDaysBetween } from "./calendarDays";
import type { MaintenanceInterval } from "./defaultIntervals";

/** Distances are compared to the metre, so that a floating-point error does not postpone an item. */
const KM_DECIMAL_COUNT = 3;

interface MaintenanceUsage extends MaintenanceInterval {
  lastDoneDate: string;
  distanceSinceDoneKm: number;
}

export interface MaintenanceStatus {
  isDue: boolean;
  /** The elapsed part of the interval. Above 1 when the item is overdue. */
  elapsedFraction: number;
  /** In remainingUnit. Negative when the item is overdue. */
  remaining: number;
  remainingUnit: "km" | "days";
}

function computeIntervalStatus(
  elapsed: number,
  interval: number,
  remainingUnit: "km" | "days",
): MaintenanceStatus {
  const remaining = roundToDecimals(interval - elapsed, KM_DECIMAL_COUNT);
  return { isDue: remaining <= 0, elapsedFraction: elapsed / interval, remaining, remainingUnit };
}

/** Returns the status on the YYYY-MM-DD date today. Of two intervals, the one that is further elapsed decides. */
export function computeMaintenanceStatus(item: MaintenanceUsage, today: string): MaintenanceStatus {
  const { intervalKm, intervalDays, lastDoneDate, distanceSinceDoneKm } = item;
  const elapsedDays = Math.max(0, countDaysBetween(lastDoneDate, today));

  const statuses: MaintenanceStatus[] = [];
  if (intervalKm !== null) statuses.push(computeIntervalStatus(distanceSinceDoneKm, intervalKm, "km"));
  if (intervalDays !== null) statuses.push(computeIntervalStatus(elapsedDays, intervalDays, "days"));

  const [status] = statuses.sort((a, b) => b.elapsedFraction - a.elapsedFraction);
  if (!status) throw new Error("intervalKm and intervalDays are both null");
  return status;
}
