import type { Season } from "@kickwatt/core/schemas/season";
import { DAY_MS } from "@kickwatt/core/units/conversions";

/**
 * Returns an instant on the first and on the last day that lies mostly inside season. A boundary at midnight UTC
 * is a few hours into another day elsewhere, and that day should not be named.
 */
export function getSeasonDays({ startsAt, endsAt }: Season): { firstDayMs: number; lastDayMs: number } {
  const insetMs = Math.min(DAY_MS, Date.parse(endsAt) - Date.parse(startsAt)) / 2;
  return { firstDayMs: Date.parse(startsAt) + insetMs, lastDayMs: Date.parse(endsAt) - insetMs };
}
