import { parseDecimal } from "./parseDecimal";

const AMOUNT_PATTERN = /^(\p{L}+\.|[\p{L}\p{Sc}]*)([\d\s.,'’]+)([\p{L}\p{Sc}/]*)\.?$/u;
/** The dash that stands for zero cents in "25,-". */
const ZERO_CENTS_PATTERN = /(\d)[.,][-–—]+(?!\d)/;

interface Amount {
  value: number;
  /** In lower case and without a full stop. Empty when the text has none. */
  unit: string;
}

/** Parses a number with an optional unit on either side: "350 km", "€25", "Fr. 25.-". Returns null for other text. */
export function parseAmount(text: string): Amount | null {
  const normalizedText = text.normalize("NFKC").trim().replace(ZERO_CENTS_PATTERN, "$1");
  const [, prefix = "", numberText = "", suffix] = AMOUNT_PATTERN.exec(normalizedText) ?? [];
  const value = parseDecimal(numberText);
  return value === null ? null : { value, unit: (suffix || prefix).replace(".", "").toLowerCase() };
}
