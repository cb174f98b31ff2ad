import { parseAmount } from "@kickwatt/core/text/parseAmount";
import { convertToKilometres, UNITS, type Units } from "@kickwatt/core/units/conversions";
import { z } from "zod";

/** The issue messages for text that cannot be read. AmountField explains each to the rider. */
export const AMOUNT_ERRORS = ["invalidNumber", "unknownUnit", "unknownCurrency"] as const;

const UNIT_PATTERNS: Record<Units, RegExp> = {
  km: /^(kms?|kilomet(er|re)s?|km\/?h|kph)$/,
  mi: /^(mi|miles?|meilen?|mph)$/,
};
const DAY_UNIT_PATTERN = /^(|d|days?|tage?)$/;

export function reportAmountError(
  context: z.RefinementCtx,
  message: (typeof AMOUNT_ERRORS)[number],
  path: string[] = [],
): never {
  context.addIssue({ code: "custom", message, path });
  return z.NEVER;
}

/** Text with a number and any unit. Blank text is null. */
export const amountFieldSchema = z
  .string()
  .trim()
  .transform((text, context) =>
    text === "" ? null : (parseAmount(text) ?? reportAmountError(context, "invalidNumber")),
  );

/** Text with a distance or a speed, as km or km/h. A number without a unit is in defaultUnits. */
export function createKilometreFieldSchema(defaultUnits: Units) {
  return amountFieldSchema.transform((amount, context) => {
    if (!amount) return null;
    const units = amount.unit ? UNITS.find((name) => UNIT_PATTERNS[name].test(amount.unit)) : defaultUnits;
    return units ? convertToKilometres(amount.value, units) : reportAmountError(context, "unknownUnit");
  });
}

export const dayFieldSchema = amountFieldSchema.transform((amount, context) => {
  if (!amount) return null;
  return DAY_UNIT_PATTERN.test(amount.unit) ? amount.value : reportAmountError(context, "unknownUnit");
});
