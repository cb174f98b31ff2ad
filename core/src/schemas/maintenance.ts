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
  /** The item's creation, until it is marked as done or has a later service entry. */
  lastDoneAt: timestampSchema,
  /** The date of lastDoneAt in the time zone of the rider's city. */
  lastDoneDate: z.iso.date(),
  /** The scooter's totalDistanceKm minus distanceSinceDoneKm. */
  lastDoneKm: z.number(),
  /** The verified rides that started after the item was last done, or all of them if it never was. */
  distanceSinceDoneKm: z.number(),
  /** The service entry that set lastDoneAt. Null without one, and when its deletion would lose a note or a cost. */
  undoableEntryId: idSchema.nullable(),
  isDue: z.boolean(),
});
export type MaintenanceItem = z.infer<typeof maintenanceItemSchema>;
export const maintenanceItemPageSchema = createPageSchema(maintenanceItemSchema);

const nameSchema = serviceKindSchema.nullable();
const intervalKmSchema = z.number().min(1).max(MAX_INTERVAL_KM).nullable();
const intervalDaysSchema = z.int().min(1).max(MAX_INTERVAL_DAYS).nullable();

export const maintenanceItemChangesSchema = z
  .object({ name: nameSchema, intervalKm: intervalKmSchema, intervalDays: intervalDaysSchema })
  .partial();
export type MaintenanceItemChanges = z.infer<typeof maintenanceItemChangesSchema>;

/** name is required for a custom item and ignored for a standard one. */
export const maintenanceItemRequestSchema = z
  .object({
    name: nameSchema.default(null),
    intervalKm: intervalKmSchema.default(null),
    intervalDays: intervalDaysSchema.default(null),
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
