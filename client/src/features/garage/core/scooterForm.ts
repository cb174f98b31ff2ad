import { createScooterRequestSchema } from "@kickwatt/core/schemas/scooter";
import { parseDecimal } from "@kickwatt/core/text/parseDecimal";
import { convertToKilometres, type Units } from "@kickwatt/core/units/conversions";
import { z } from "zod";

/** The request schema, with the odometer as text in the rider's units. An empty odometer is 0. */
export function createScooterFormSchema(units: Units) {
  return createScooterRequestSchema.omit({ modelId: true }).extend({
    odometerStartKm: z
      .string()
      .transform((text) => convertToKilometres(parseDecimal(text.trim() || "0") ?? NaN, units))
      .pipe(createScooterRequestSchema.shape.odometerStartKm),
  });
}

export type ScooterFormInput = z.input<ReturnType<typeof createScooterFormSchema>>;
export type ScooterFormValues = z.output<ReturnType<typeof createScooterFormSchema>>;
