import { STANDARD_KINDS, type StandardKind } from "@kickwatt/core/maintenance/defaultIntervals";
import { CENTS_PER_UNIT, serviceEntryRequestSchema } from "@kickwatt/core/schemas/serviceEntry";
import { createSearchKey } from "@kickwatt/core/text/searchText";
import { z } from "zod";
import { parseOptionalNumber } from "./numberField";

/**
 * The request schema over text fields, with the cost in whole currency units. The name of a standard item is stored
 * as its StandardKind, so that the entry follows the app's language.
 */
export function createEntryFormSchema(getKindName: (kind: StandardKind) => string) {
  function parseKind(text: string): string {
    return (
      STANDARD_KINDS.find((kind) => createSearchKey(getKindName(kind)) === createSearchKey(text)) ?? text
    );
  }

  return z
    .object({
      date: z.string(),
      kind: z.string(),
      note: z.string(),
      costCents: z.string(),
      currency: z.string(),
    })
    .transform((fields): z.input<typeof serviceEntryRequestSchema> => {
      const cost = parseOptionalNumber(fields.costCents);
      return {
        ...fields,
        kind: parseKind(fields.kind),
        costCents: cost === null ? null : Math.round(cost * CENTS_PER_UNIT),
        currency: cost === null ? null : fields.currency,
      };
    })
    .pipe(serviceEntryRequestSchema);
}

export type EntryFormInput = z.input<ReturnType<typeof createEntryFormSchema>>;
