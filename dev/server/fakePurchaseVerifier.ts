// SCAFFOLD(pro)
export const fakePurchaseVerifier = {};
