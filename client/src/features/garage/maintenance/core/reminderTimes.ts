import { addDays, countDaysBetween } from "@kickwatt/core/maintenance/calendarDays";
import { computeMaintenanceStatus } from "@kickwatt/core/maintenance/maintenanceStatus";
import { getWarrantyReminderDate } from "@kickwatt/core/maintenance/warrantyStatus";
import type { MaintenanceItem } from "@kickwatt/core/schemas/maintenance";
import moment from "moment";

/** In the phone's time zone. */
const REMINDER_HOUR = 9;

function getReminderTimeMs(date: string): number {
  return moment(date).hour(REMINDER_HOUR).valueOf();
}

/** Returns nowMs once the distance interval is reached, else the time on the due date, or null without intervalDays. */
export function getItemReminderTimeMs(
  item: Pick<MaintenanceItem, "intervalKm" | "intervalDays" | "lastDoneDate" | "distanceSinceDoneKm">,
  nowMs: number,
): number | null {
  // On lastDoneDate no days have elapsed, so only the distance can make the item due.
  const isDueByDistance = computeMaintenanceStatus(item, item.lastDoneDate).isDue;
  if (isDueByDistance) return nowMs;
  return item.intervalDays === null ? null : getReminderTimeMs(addDays(item.lastDoneDate, item.intervalDays));
}

/** The reminder's time and the days that the warranty has left when it fires. Null once the warranty has ended. */
export function getWarrantyReminderTiming(warrantyEnd: string, nowMs: number) {
  const fireAtMs = getReminderTimeMs(getWarrantyReminderDate(warrantyEnd));
  const fireDate = moment(Math.max(fireAtMs, nowMs)).format(moment.HTML5_FMT.DATE);
  const remainingDays = countDaysBetween(fireDate, warrantyEnd);
  return remainingDays < 0 ? null : { fireAtMs, remainingDays };
}
