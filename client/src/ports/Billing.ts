// SCAFFOLD(pro)
export type Billing = object;
