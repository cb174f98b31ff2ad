import { MAX_SPEED_KMH } from "@kickwatt/core/ride/thresholds";
import { createScooterRequestSchema } from "@kickwatt/core/schemas/scooter";
import type { Units } from "@kickwatt/core/units/conversions";
import { z } from "zod";
import { createKilometreFieldSchema } from "./amountField";

/** A rating that is shown in whole mph can be this far below its value. */
const SPEED_ROUNDING_KMH = 0.9;

/** The request's fields as text in the rider's units. An empty odometer is 0, and an empty top speed is the rating. */
export function createScooterFormSchema(units: Units, ratedTopSpeedKmh: number) {
  const minSpeedKmh = Math.min(ratedTopSpeedKmh, MAX_SPEED_KMH);
  return z.object({
    nickname: createScooterRequestSchema.shape.nickname,
    odometerStartKm: createKilometreFieldSchema(units)
      .transform((distanceKm) => distanceKm ?? 0)
      .pipe(createScooterRequestSchema.shape.odometerStartKm),
    maxSpeedKmh: createKilometreFieldSchema(units)
      .transform((speedKmh) => speedKmh ?? minSpeedKmh)
      .pipe(
        z
          .number()
          .min(minSpeedKmh - SPEED_ROUNDING_KMH)
          .max(MAX_SPEED_KMH),
      ),
  });
}

export type ScooterFormInput = z.input<ReturnType<typeof createScooterFormSchema>>;
export type ScooterFormValues = z.output<ReturnType<typeof createScooterFormSchema>>;
