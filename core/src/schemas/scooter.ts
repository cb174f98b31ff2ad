import { z } from "zod";
import { createPageSchema, createTextSchema, idSchema, timestampSchema } from "./common";

export const MAX_NICKNAME_LENGTH = 40;
export const MAX_ODOMETER_KM = 200_000;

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
export const scooterPageSchema = createPageSchema(scooterSchema);

export const createScooterRequestSchema = z.object({
  modelId: idSchema,
  nickname: createTextSchema(MAX_NICKNAME_LENGTH),
  odometerStartKm: z.number().min(0).max(MAX_ODOMETER_KM),
});
export type CreateScooterRequest = z.infer<typeof createScooterRequestSchema>;
