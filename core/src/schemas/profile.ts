import { z } from "zod";
import { cityIdSchema } from "./city";
import { idSchema, timestampSchema, unitsSchema } from "./common";

export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 20;

export function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, "").toLowerCase();
}

export const handleSchema = z
  .string()
  .overwrite(normalizeHandle)
  .min(MIN_HANDLE_LENGTH)
  .max(MAX_HANDLE_LENGTH)
  .regex(/^[a-z0-9_]*$/);

export const visibilitySchema = z.enum(["private", "followers", "public"]);
export type Visibility = z.infer<typeof visibilitySchema>;

/** The signed-in rider's own profile. It goes to nobody else. */
export const profileSchema = z.object({
  id: idSchema,
  email: z.string(),
  hasPassword: z.boolean(),
  handle: z.string(),
  cityId: cityIdSchema,
  city: z.string(),
  countryCode: z.string(),
  timeZone: z.string(),
  units: unitsSchema,
  visibility: visibilitySchema,
  isPro: z.boolean(),
  proUntil: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const createProfileRequestSchema = z.object({
  handle: handleSchema,
  cityId: cityIdSchema,
  units: unitsSchema,
});
export type CreateProfileRequest = z.infer<typeof createProfileRequestSchema>;

export const updateProfileRequestSchema = createProfileRequestSchema
  .extend({ visibility: visibilitySchema })
  .partial();
export type UpdateProfileRequest = z.infer<typeof updateProfileRequestSchema>;

export const handleAvailabilityQuerySchema = z.object({ handle: handleSchema });
export const handleAvailabilitySchema = z.object({ isAvailable: z.boolean() });
export type HandleAvailability = z.infer<typeof handleAvailabilitySchema>;
