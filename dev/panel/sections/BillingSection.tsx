// SCAFFOLD(pro)
import type { DevTools } from "../../entry/DevTools";
export function BillingSection(_tools: DevTools) {
  return null;
}
