import { parseDecimal } from "@kickwatt/core/text/parseDecimal";

/** Returns null for blank text, and NaN, which every request schema refuses, for text that is not a number. */
export function parseOptionalNumber(text: string): number | null {
  return text.trim() === "" ? null : (parseDecimal(text) ?? NaN);
}
