// SCAFFOLD(pro)
import type { Billing } from "../ports/Billing";
export const unavailableBilling: Billing = {};
