import { maintenanceItemRequestSchema } from "@kickwatt/core/schemas/maintenance";
import type { Units } from "@kickwatt/core/units/conversions";
import { z } from "zod";
import { createKilometreFieldSchema, dayFieldSchema } from "../../core/amountField";

/** The request schema over text fields, with the distance in the rider's units. A blank interval is null. */
export function createItemFormSchema({ units, isCustom }: { units: Units; isCustom: boolean }) {
  return z
    .object({ name: z.string(), intervalKm: createKilometreFieldSchema(units), intervalDays: dayFieldSchema })
    .transform(({ name, ...intervals }): z.input<typeof maintenanceItemRequestSchema> => ({
      name: isCustom ? name : null,
      ...intervals,
    }))
    .pipe(maintenanceItemRequestSchema);
}
