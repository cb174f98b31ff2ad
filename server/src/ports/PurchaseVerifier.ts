// SCAFFOLD(pro)
export type PurchaseVerifier = object;
