import { STANDARD_KINDS, type StandardKind } from "@kickwatt/core/maintenance/defaultIntervals";
import { CENTS_PER_UNIT, serviceEntryRequestSchema } from "@kickwatt/core/schemas/serviceEntry";
import { isCurrencyCode, listCurrencyCodes } from "@kickwatt/core/text/currencies";
import { createSearchKey } from "@kickwatt/core/text/searchText";
import { z } from "zod";
import { amountFieldSchema, reportAmountError } from "../../core/amountField";

/** Returns null unless symbol stands for exactly one currency. */
function identifyCurrency(symbol: string): string | null {
  const [code = null, ...otherCodes] = listCurrencyCodes(symbol);
  return otherCodes.length === 0 ? code : null;
}

/** A symbol beside the cost overrides the currency field. "$" is the field's currency if that is a dollar. */
function resolveCurrency(costSymbol: string, currencyText: string): string | null {
  const fieldCurrency = identifyCurrency(currencyText) ?? currencyText;
  const isFieldCurrency = costSymbol === "" || listCurrencyCodes(costSymbol).includes(fieldCurrency);
  return isFieldCurrency ? fieldCurrency : identifyCurrency(costSymbol);
}

/**
 * The request schema over text fields, with the cost in whole currency units. The name of a standard item is stored
 * as its StandardKind, so that the entry follows the app's language. storedCurrency is accepted even if it is unknown.
 */
export function createEntryFormSchema(
  getKindName: (kind: StandardKind) => string,
  storedCurrency?: string | null,
) {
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
      costCents: amountFieldSchema,
      currency: z.string().trim().toUpperCase(),
    })
    .transform(({ costCents: cost, ...fields }, context): z.input<typeof serviceEntryRequestSchema> => {
      const entry = { ...fields, kind: parseKind(fields.kind) };
      if (!cost) return { ...entry, costCents: null, currency: null };

      const currency = resolveCurrency(cost.unit, fields.currency);
      if (currency === null) return reportAmountError(context, "unknownCurrency", ["costCents"]);
      return { ...entry, costCents: Math.round(cost.value * CENTS_PER_UNIT), currency };
    })
    .pipe(serviceEntryRequestSchema)
    .refine(({ currency }) => currency === null || currency === storedCurrency || isCurrencyCode(currency), {
      path: ["currency"],
    });
}

export type EntryFormInput = z.input<ReturnType<typeof createEntryFormSchema>>;
