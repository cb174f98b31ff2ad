import { DAY_MS } from "../units/conversions";

// Dates are YYYY-MM-DD. They parse as UTC midnight, so daylight saving time does not affect these functions.

/** Negative when toDate precedes fromDate. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, "YYYY-MM-DD".length);
}
