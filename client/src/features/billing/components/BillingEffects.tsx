// SCAFFOLD(pro)

export function BillingEffects() {
  return null;
}
