import { maintenanceItemRequestSchema } from "@kickwatt/core/schemas/maintenance";
import { convertToKilometres, type Units } from "@kickwatt/core/units/conversions";
import { z } from "zod";
import { parseOptionalNumber } from "./numberField";

/** The request schema over text fields, with the distance in the rider's units. A blank interval is null. */
export function createItemFormSchema({ units, isCustom }: { units: Units; isCustom: boolean }) {
  return z
    .object({ name: z.string(), intervalKm: z.string(), intervalDays: z.string() })
    .transform((fields): z.input<typeof maintenanceItemRequestSchema> => {
      const distance = parseOptionalNumber(fields.intervalKm);
      return {
        name: isCustom ? fields.name : null,
        intervalKm: distance === null ? null : convertToKilometres(distance, units),
        intervalDays: parseOptionalNumber(fields.intervalDays),
      };
    })
    .pipe(maintenanceItemRequestSchema);
}
