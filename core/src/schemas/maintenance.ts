import { z } from "zod";
import { STANDARD_KINDS } from "../maintenance/defaultIntervals";
import { createPageSchema, creationIdSchema, idSchema, timestampSchema } from "./common";
import { serviceKindSchema } from "./serviceEntry";

export const MAX_INTERVAL_KM = 50_000;
export const MAX_INTERVAL_DAYS = 3650;
/** For one scooter, the standard items included. */
export const MAX_MAINTENANCE_ITEM_COUNT = 30;

export const maintenanceItemSchema = z.object({
  id: idSchema,
  scooterId: idSchema,
  kind: z.enum([...STANDARD_KINDS, "custom"]),
  /** Null unless kind is custom. */
  name: z.string().nullable(),
  intervalKm: z.number().nullable(),
  intervalDays: z.int().nullable(),
  lastDoneAt: timestampSchema,
  /** The date of lastDoneAt in the time zone of the rider's city. */
  lastDoneDate: z.iso.date(),
  /** The scooter's totalDistanceKm at lastDoneAt. */
  lastDoneKm: z.number(),
  distanceSinceDoneKm: z.number(),
  isDue: z.boolean(),
});
export type MaintenanceItem = z.infer<typeof maintenanceItemSchema>;
export const maintenanceItemPageSchema = createPageSchema(maintenanceItemSchema);

/** name is required for a custom item and ignored for a standard one. */
export const maintenanceItemRequestSchema = z
  .object({
    name: serviceKindSchema.nullable().default(null),
    intervalKm: z.number().min(1).max(MAX_INTERVAL_KM).nullable().default(null),
    intervalDays: z.int().min(1).max(MAX_INTERVAL_DAYS).nullable().default(null),
  })
  .refine(({ intervalKm, intervalDays }) => intervalKm !== null || intervalDays !== null, {
    path: ["intervalKm"],
    message: "is required when intervalDays is null",
  });
export type MaintenanceItemRequest = z.infer<typeof maintenanceItemRequestSchema>;

export const createCustomItemRequestSchema = maintenanceItemRequestSchema.safeExtend({
  id: creationIdSchema,
});
export type CreateCustomItemRequest = z.infer<typeof createCustomItemRequestSchema>;
