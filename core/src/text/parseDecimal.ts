const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses a non-negative number written with either decimal mark: "12,5", "1 200", "1.200,5". A mark followed by
 * exactly three digits separates thousands. Returns null for any other text.
 */
export function parseDecimal(text: string): number | null {
  const compactText = text.replace(/[\s'’]/g, "");
  const [, groupedDigits, , fractionDigits = ""] = GROUPED_NUMBER.exec(compactText) ?? [];
  if (groupedDigits) return Number(`${groupedDigits.replace(/[.,]/g, "")}.${fractionDigits}`);
  return PLAIN_NUMBER.test(compactText) ? Number(compactText.replace(",", ".")) : null;
}
