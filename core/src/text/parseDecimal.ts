const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses a non-negative number written with either decimal mark: "12,5", "1 200", "1.200,5". A mark or a space
 * followed by exactly three digits separates thousands. Returns null for any other text, such as "12 50".
 */
export function parseDecimal(text: string): number | null {
  // A keyboard can add a space after a punctuation mark.
  const compactText = text.trim().replace(/([.,])\s+/g, "$1");
  const [, groupedDigits, , fractionDigits = ""] = GROUPED_NUMBER.exec(compactText) ?? [];
  if (groupedDigits) return Number(`${groupedDigits.replace(/\D/g, "")}.${fractionDigits}`);
  return PLAIN_NUMBER.test(compactText) ? Number(compactText.replace(",", ".")) : null;
}
