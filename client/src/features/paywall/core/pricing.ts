import type { BillingProduct } from "../../../ports/Billing";

const MONTHS_PER_YEAR = 12;

export function formatPrice(
  { price, currency }: Pick<BillingProduct, "price" | "currency">,
  language: string,
): string {
  return new Intl.NumberFormat(language, { style: "currency", currency }).format(price);
}

/** What the annual product saves against twelve monthly payments, rounded down. 0 without both products. */
export function computeAnnualSavingPercent(products: Pick<BillingProduct, "period" | "price">[]): number {
  const monthly = products.find((product) => product.period === "month");
  const annual = products.find((product) => product.period === "year");
  if (!monthly || !annual) return 0;
  const monthlyTotal = monthly.price * MONTHS_PER_YEAR;
  return Math.max(0, Math.floor((100 * (monthlyTotal - annual.price)) / monthlyTotal));
}
