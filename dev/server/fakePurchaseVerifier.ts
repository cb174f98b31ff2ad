import type { PurchaseVerifier } from "@kickwatt/server/ports/PurchaseVerifier";
import { decodeFakeReceipt } from "../fakes/fakeReceipt";

export const fakePurchaseVerifier: PurchaseVerifier = {
  verifyReceipt: async (receipt) => decodeFakeReceipt(receipt),
};
