import { z } from "zod";
import { MAX_SPEED_KMH } from "../ride/thresholds";
import { calendarDateSchema } from "./calendarDate";
import { createPageSchema, createTextSchema, creationIdSchema, idSchema, timestampSchema } from "./common";

export const MAX_NICKNAME_LENGTH = 40;
export const MAX_ODOMETER_KM = 200_000;
export const MAX_SCOOTER_COUNT = 50;
const MAX_NFC_TAG_ID_LENGTH = 64;

const scooterModelSchema = z.object({
  id: idSchema,
  brand: z.string(),
  model: z.string(),
  ratedTopSpeedKmh: z.number(),
});
export type ScooterModel = z.infer<typeof scooterModelSchema>;
export const scooterModelPageSchema = createPageSchema(scooterModelSchema);

export const scooterSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  modelId: idSchema,
  model: scooterModelSchema,
  /** Empty when the rider gave none. */
  nickname: z.string(),
  /** The model's ratedTopSpeedKmh, unless the rider has raised it. */
  maxSpeedKmh: z.number(),
  odometerStartKm: z.number(),
  /** odometerStartKm plus the scooter's verified rides. */
  totalDistanceKm: z.number(),
  /** False when the scooter is read-only because its owner is not Pro and used another one more recently. */
  active: z.boolean(),
  warrantyEnd: z.iso.date().nullable(),
  nfcTagId: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Scooter = z.infer<typeof scooterSchema>;
export const scooterPageSchema = createPageSchema(scooterSchema).extend({
  /** Every scooter that the rider has removed. A removal is permanent. */
  removedIds: z.array(idSchema),
});
export type ScooterPage = z.infer<typeof scooterPageSchema>;

export const createScooterRequestSchema = z.object({
  id: creationIdSchema,
  modelId: idSchema,
  nickname: createTextSchema(MAX_NICKNAME_LENGTH),
  odometerStartKm: z.number().min(0).max(MAX_ODOMETER_KM),
});
export type CreateScooterRequest = z.infer<typeof createScooterRequestSchema>;

export const updateScooterRequestSchema = createScooterRequestSchema
  .omit({ id: true })
  .extend({
    /** A value below the model's rating restores the rating, as does a new modelId without maxSpeedKmh. */
    maxSpeedKmh: z.number().positive().max(MAX_SPEED_KMH),
    warrantyEnd: calendarDateSchema.nullable(),
    nfcTagId: createTextSchema(MAX_NFC_TAG_ID_LENGTH).min(1).nullable(),
  })
  .partial();
export type UpdateScooterRequest = z.infer<typeof updateScooterRequestSchema>;

const discountCodeSchema = z.object({
  id: idSchema,
  brand: z.string(),
  code: z.string(),
  description: z.string(),
  /** The last day on which the code is valid. */
  validUntil: z.iso.date(),
});
export type DiscountCode = z.infer<typeof discountCodeSchema>;
export const discountCodePageSchema = createPageSchema(discountCodeSchema);
