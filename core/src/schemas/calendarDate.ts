import { z } from "zod";

export const MIN_CALENDAR_DATE = "2000-01-01";
export const MAX_CALENDAR_DATE = "2099-12-31";

/** A YYYY-MM-DD date that a rider picks. */
export const calendarDateSchema = z.iso
  .date()
  .refine(
    (date) => date >= MIN_CALENDAR_DATE && date <= MAX_CALENDAR_DATE,
    `must be from ${MIN_CALENDAR_DATE} to ${MAX_CALENDAR_DATE}`,
  );
