import { addDays, countDaysBetween } from "./calendarDays";

export const WARRANTY_REMINDER_DAYS = 30;

interface WarrantyStatus {
  state: "covered" | "endingSoon" | "expired";
  /** 0 on the last covered day, and negative after it. */
  remainingDays: number;
}

export function getWarrantyReminderDate(warrantyEnd: string): string {
  return addDays(warrantyEnd, -WARRANTY_REMINDER_DAYS);
}

export function computeWarrantyStatus(warrantyEnd: string, today: string): WarrantyStatus {
  const remainingDays = countDaysBetween(today, warrantyEnd);
  if (remainingDays < 0) return { state: "expired", remainingDays };
  return { state: remainingDays <= WARRANTY_REMINDER_DAYS ? "endingSoon" : "covered", remainingDays };
}
