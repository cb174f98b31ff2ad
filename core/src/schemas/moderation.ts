import { z } from "zod";
import { createPageSchema, createTextSchema, idSchema, timestampSchema } from "./common";

const blockedRiderSchema = z.object({ id: idSchema, handle: z.string(), blockedAt: timestampSchema });
export type BlockedRider = z.infer<typeof blockedRiderSchema>;
export const blockedRiderPageSchema = createPageSchema(blockedRiderSchema);

export const REPORT_REASONS = ["cheating", "harassment", "offensive_handle", "spam", "other"] as const;
export const MAX_REPORT_NOTE_LENGTH = 2000;

export const reportRequestSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  note: createTextSchema(MAX_REPORT_NOTE_LENGTH).default(""),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;
